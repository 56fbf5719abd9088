// Offers a text file in the system's share sheet.

import { encode as encodeBase64 } from 'js-base64';
import Share from 'react-native-share';

import type { TextFile } from '../platform/types';

export async function shareFile({ fileName, mimeType, content }: TextFile) {
  await Share.open({
    // With `url` and `filename`, Android would append a second extension.
    urls: [`data:${mimeType};base64,${encodeBase64(content)}`],
    filenames: [fileName],
    type: mimeType,
    // Android's file provider covers only the app's internal cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
