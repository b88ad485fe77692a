import { useSaveWithFiles } from './useSaveWithFiles';
import { buildAttachmentChanges, type NewAttachment } from '../../sync/attachmentChanges';
import type { MutationInput, WorkOrder } from '../../types/api';

/** `earlierInputs` are saved together with the attachments and before them, such as the work order's creation. */
export type AttachFunction<Item> = (
  workOrder: Pick<WorkOrder, 'id' | 'title'>,
  items: Item[],
  ...earlierInputs: MutationInput[]
) => Promise<void>;

export function useAttachFiles(): AttachFunction<NewAttachment> {
  const saveWithFiles = useSaveWithFiles();
  return (workOrder, attachments, ...earlierInputs) => {
    const { uploads, inputs } = buildAttachmentChanges(workOrder, attachments);
    return saveWithFiles(uploads, ...earlierInputs, ...inputs);
  };
}
