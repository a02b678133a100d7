import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../services/imageServices';
import { toFilePath } from './filePaths';

const NO_SELECTION_LIMIT = 0;

export const nativePhotoLibrary: PhotoLibrary = {
  pickImages: async ({ allowsMultiple }) => {
    const {
      didCancel,
      errorCode,
      errorMessage,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: allowsMultiple ? NO_SELECTION_LIMIT : 1,
    });
    if (didCancel) return [];
    if (errorCode) throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
    return assets.flatMap(({ uri }) => (uri ? [toFilePath(uri)] : []));
  },
};
