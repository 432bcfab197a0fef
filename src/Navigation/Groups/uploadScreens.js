import { ReceiptScreen } from '../../Screens/Receipt/ReceiptScreen';
import { UploadPagesScreen } from '../../Screens/Uploads/UploadPagesScreen';
import { UploadScreen } from '../../Screens/Uploads/UploadScreen';
import { UploadsScreen } from '../../Screens/Uploads/UploadsScreen';
import { ROUTES } from '../routes';

export const uploadScreens = {
  [ROUTES.Upload]: UploadScreen,
  [ROUTES.Uploads]: UploadsScreen,
  [ROUTES.UploadPages]: UploadPagesScreen,
  [ROUTES.Receipt]: ReceiptScreen,
};
