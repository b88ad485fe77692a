import type { LocalFile } from '../../types/media';

async function readBlob({ uri, blob }: LocalFile): Promise<Blob> {
  return blob ?? (await fetch(uri)).blob();
}

export async function readFileBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(file)).arrayBuffer());
}

export async function readFileSize(file: LocalFile): Promise<number> {
  return (await readBlob(file)).size;
}
