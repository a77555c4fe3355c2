export interface NamedBlob {
  fileName: string;
  blob: Blob;
}

/** Downloads the file on the web, and opens the share sheet on a phone. */
export type SaveFile = (file: NamedBlob) => Promise<void>;
