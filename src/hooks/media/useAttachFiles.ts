import { useSaveWithFiles } from './useSaveWithFiles';
import type { MutationInput, WorkOrder } from '../../types/api';
import type { AttachmentFields, MediaFile } from '../../types/media';

type NewAttachment = AttachmentFields & { file: MediaFile };

/** `earlierInputs` are saved together with the attachments and before them, such as the work order's creation. */
export type AttachFunction<Item> = (
  workOrder: Pick<WorkOrder, 'id' | 'title'>,
  items: Item[],
  ...earlierInputs: MutationInput[]
) => Promise<void>;

export function useAttachFiles(): AttachFunction<NewAttachment> {
  const saveWithFiles = useSaveWithFiles();
  return ({ id: workOrderId, title }, attachments, ...earlierInputs) => {
    const uploads = attachments.map(({ file, ...attachmentFields }) => ({
      file,
      attachmentFields,
      description: `${attachmentFields.kind === 'photo' ? 'Photo' : 'Voice note'} for “${title}”`,
      recordId: workOrderId,
    }));
    const inputs = attachments.map(({ file, ...fields }): MutationInput => ({
      type: 'attachment.add',
      payload: { ...fields, id: file.id, workOrderId },
    }));
    return saveWithFiles(uploads, ...earlierInputs, ...inputs);
  };
}
