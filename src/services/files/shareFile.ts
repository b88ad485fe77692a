import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from './fileTypes';

const RESERVED_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;

/** Opens the share sheet, from which the user can save, print or send the file. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, 'shared', name.replace(RESERVED_NAME_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
