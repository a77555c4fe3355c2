export interface PickedFile {
  name: string;
  /** A local address that an `Image` can display. */
  uri: string;
  /** The value for a multipart endpoint's `z.file()` field. Opaque: on a phone it has no `File` methods. */
  upload: File;
}

/** Resolves to undefined if the user cancels. `extensions` include the dot, as in `.csv`. */
export type PickFile = (options: { extensions: string[] }) => Promise<PickedFile | undefined>;
