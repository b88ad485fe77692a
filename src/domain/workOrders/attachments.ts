import type { Schemas } from '../../types/api';

export type Attachment = Schemas['AttachmentRecord'];

export const ATTACHMENT_NOUNS: Record<Attachment['kind'], string> = { photo: 'photo', voice: 'voice note' };
