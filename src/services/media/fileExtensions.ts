export const FILE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': '.jpg',
  'audio/mp4': '.m4a',
  'image/png': '.png',
  'audio/wav': '.wav',
  'application/pdf': '.pdf',
  'image/webp': '.webp',
  'audio/mpeg': '.mp3',
  'application/octet-stream': '.bin',
};

export function getFileExtension(mimeType: string): string {
  return FILE_EXTENSIONS[mimeType] ?? '.bin';
}
