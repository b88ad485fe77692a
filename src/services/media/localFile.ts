import { File } from 'expo-file-system';

import type { LocalFile } from '../../types/media';

export function readFileBytes({ uri }: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export async function readFileSize({ uri }: LocalFile): Promise<number> {
  return new File(uri).size;
}
