import type { SaveFile } from '../../src/ports/save-file';

// Safari reads the object URL only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export const saveFile: SaveFile = async ({ fileName, blob }) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
};
