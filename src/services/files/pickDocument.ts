import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './fileTypes';

/** Resolves to null if the user cancels. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream', size, file } = asset;
  return { uri, name, mimeType, size, blob: file };
}

export function appendDocument(
  body: FormData,
  fieldName: string,
  { uri, name, mimeType, blob }: PickedDocument,
): void {
  if (blob) body.append(fieldName, blob, name);
  // React Native's XMLHttpRequest streams a part of this shape from disk.
  else body.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
}
