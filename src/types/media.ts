import type { PayloadOf } from './api';

/** A file on this device. `blob` is set on the web only. */
export type LocalFile = { uri: string; mimeType: string; blob?: Blob };

/** A new file and the id under which it is uploaded and linked to a record. */
export type MediaFile = LocalFile & { id: string };

export type RecordedAudio = { file: LocalFile; durationSec: number };

export type MediaSize = 'thumbnail' | 'full';

export type AttachmentFields = Omit<PayloadOf<'attachment.add'>, 'id' | 'workOrderId'>;

export type PermissionDenial = { canAskAgain: boolean };
