import type { Schemas } from '../../types/api';
import { findRecord, getCollection, type RecordView } from '../recordMaps';
import { isClosed } from './transitions';

export type Attachment = Schemas['AttachmentRecord'];

export const ATTACHMENT_NOUNS: Record<Attachment['kind'], string> = { photo: 'photo', voice: 'voice note' };

/** Lists the files to keep on the device: those of `userId`'s unfinished work orders, then of their assets. */
export function listOfflineMediaIds(view: RecordView, userId: string): string[] {
  const workOrders = [...getCollection(view.active, 'workOrders').values()].filter(
    (workOrder) => !isClosed(workOrder) && workOrder.assigneeIds.includes(userId),
  );
  const attachmentIds = workOrders
    .flatMap(({ attachments }) => attachments)
    .filter(({ uploadState }) => uploadState === 'uploaded')
    .map(({ id }) => id);
  const assetMediaIds = workOrders
    .flatMap(({ assetId }) => findRecord(view, 'assets', assetId ?? '') ?? [])
    .flatMap(({ photoId, documents }) => [...(photoId ? [photoId] : []), ...documents.map(({ id }) => id)]);
  return [...new Set([...attachmentIds, ...assetMediaIds])];
}
