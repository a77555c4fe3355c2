import type { PickedFile, PickFile } from '../../src/ports/pick-file';

export const pickFile: PickFile = async ({ extensions }) => {
  const file = await openFileChooser({ accept: extensions.join(',') });
  return file && toPickedFile(file);
};

export function openFileChooser(attributes: Record<string, string>): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no events on a detached input.
  document.body.append(input);

  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export function toPickedFile(file: File): PickedFile {
  return { name: file.name, uri: URL.createObjectURL(file), upload: file };
}
