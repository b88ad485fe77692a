import { useRecords } from '../records/useRecords';

export function useUnreadAlertCount(): number {
  return useRecords('notifications').filter(({ read }) => !read).length;
}
