import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { readDataUrl } from '../../src/data/read-data-url';
import type { SaveFile } from '../../src/ports/save-file';

export const saveFile: SaveFile = async ({ fileName, blob }) => {
  // The cache directory is the only private one that react-native-share's FileProvider exposes.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await BlobUtil.fs.writeFile(path, await readAsBase64(blob), 'base64');
  await shareFile(path);
};

export async function shareFile(path: string): Promise<void> {
  await Share.open({ url: `file://${path}`, failOnCancel: false });
}

async function readAsBase64(blob: Blob): Promise<string> {
  return (await readDataUrl(blob)).replace(/^data:.*?base64,/, '');
}
