import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { imageProcessor } from './imageProcessor';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { privacyScreen } from './privacyScreen';
import { privateFiles } from './privateFiles';
import { pushService } from './pushService';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { temporaryFiles } from './temporaryFiles';

/** The phone's services. Each adapter documents its interface. */
export const device = {
  camera,
  display,
  files: { ...privateFiles, ...temporaryFiles },
  imageProcessor,
  location,
  network,
  permissions,
  privacyScreen,
  pushService,
  secureStorage,
  share,
  DatePicker,
  MapView,
  PdfView,
};
