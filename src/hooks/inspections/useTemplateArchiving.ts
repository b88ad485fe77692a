import { useConfirmation } from '../../context/confirmation';
import { useToast } from '../../context/toast';
import type { InspectionTemplate } from '../../domain/inspections/types';
import { useOnlineWrite } from '../sync/useOnlineWrite';
import { useIsOnline } from '../sync/useSyncStatus';
import { useAction } from '../useAction';

/** Returns a function that archives `template` after a confirmation, or restores it. */
export function useTemplateArchiving(template: InspectionTemplate): () => Promise<void> {
  const writeOnline = useOnlineWrite();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isArchived = !template.isArchived;

  return useAction(async () => {
    if (!isOnline) return showToast('Changing a template needs a connection', 'error');
    const confirmation = {
      title: 'Archive this template?',
      message: `“${template.name}” will no longer fall due. Its records are kept, and you can restore it.`,
      confirmLabel: 'Archive',
    };
    if (isArchived && !(await requestConfirmation(confirmation))) return;
    const options = { path: { template_id: template.id }, body: { isArchived } };
    await writeOnline((api) => api.sendRequest('patch', '/inspection-templates/{template_id}', options));
    showToast(isArchived ? 'Template archived' : 'Template restored');
  }).runAction;
}
