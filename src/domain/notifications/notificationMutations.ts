import { formatCount } from '../../utils/text';
import type { MutationDefinitions } from '../mutationDefinition';

export const notificationMutations: MutationDefinitions<'notification'> = {
  'notification.mark_read': {
    getTarget: ({ ids: [id = ''] }) => ({ collection: 'notifications', id }),
    describeChange: ({ ids }) => `Marked ${formatCount(ids.length, 'alert')} as read`,
    applyEffect(draft, { ids }) {
      for (const id of ids) draft.updateRecord('notifications', id, { read: true });
    },
  },
};
