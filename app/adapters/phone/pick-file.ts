import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { PickedFile, PickFile } from '../../src/ports/pick-file';

/** Shows every file: document providers disagree on the MIME types of CSV, GeoJSON and KML. */
export const pickFile: PickFile = async () => {
  try {
    const [{ uri, name, type }] = await pick();
    return toPickedFile({ uri, name: name ?? 'file', type: type ?? 'application/octet-stream' });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
};

/** React Native's FormData takes `{ uri, name, type }` where a browser's takes a File. */
export function toPickedFile(formPart: { uri: string; name: string; type: string }): PickedFile {
  return { name: formPart.name, uri: formPart.uri, upload: formPart as unknown as File };
}
