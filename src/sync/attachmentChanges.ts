import type { NewUpload } from '../store/uploadQueue';
import type { MutationInput, WorkOrder } from '../types/api';
import type { AttachmentFields, MediaFile } from '../types/media';

export type NewAttachment = AttachmentFields & { file: MediaFile };

/** Builds the uploads and the mutations that add `attachments` to a work order. */
export function buildAttachmentChanges(
  { id: workOrderId, title }: Pick<WorkOrder, 'id' | 'title'>,
  attachments: NewAttachment[],
): { uploads: NewUpload[]; inputs: MutationInput[] } {
  return {
    uploads: attachments.map(({ file, ...attachmentFields }) => ({
      file,
      attachmentFields,
      description: `${attachmentFields.kind === 'photo' ? 'Photo' : 'Voice note'} for “${title}”`,
      recordId: workOrderId,
    })),
    inputs: attachments.map(({ file, ...fields }) => ({
      type: 'attachment.add',
      payload: { ...fields, id: file.id, workOrderId },
    })),
  };
}
