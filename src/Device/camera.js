import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createDeviceError } from '../Utils/deviceErrors';

const CAMERA_ERROR_CODES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'camera_denied',
};

const getUris = ({ assets = [] }) => assets.map(asset => asset.uri);

/** Both functions resolve to the URIs of temporary images, which the caller deletes; none if the user cancels. */
export const camera = {
  /** Needs the camera permission. Rejects with `camera_unavailable`, `camera_denied` or `camera_failed`. */
  takePhoto: async () => {
    const response = await launchCamera({
      mediaType: 'photo',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    if (response.errorCode) {
      throw createDeviceError(
        CAMERA_ERROR_CODES[response.errorCode] ?? 'camera_failed',
      );
    }
    return getUris(response);
  },

  /** maxCount must be at least 1, and older Android pickers ignore it. Rejects with `library_failed`. */
  pickPhotos: async maxCount => {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (response.errorCode) {
      throw createDeviceError('library_failed');
    }
    return getUris(response);
  },
};
