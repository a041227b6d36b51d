import ShareSheet from 'react-native-share';
import type {Share} from '../Interfaces/Share';

export const nativeShare: Share = {
  async shareFile({path, mimeType}) {
    // The result is ignored: on Android, `success` only means that an app was chosen.
    await ShareSheet.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
