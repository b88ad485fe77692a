/** A file that the user chose. `blob` is set on the web only. */
export type PickedDocument = {
  uri: string;
  name: string;
  mimeType: string;
  size: number | undefined;
  blob: Blob | undefined;
};

export type OutgoingFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };
