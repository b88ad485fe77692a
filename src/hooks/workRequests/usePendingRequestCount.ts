import { useRecords } from '../records/useRecords';

export function usePendingRequestCount(): number {
  return useRecords('workRequests').filter(({ status }) => status === 'pending').length;
}
