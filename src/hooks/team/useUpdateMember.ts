import type { Member, Schemas } from '../../types/api';
import { useOnlineWrite } from '../sync/useOnlineWrite';

export function useUpdateMember(userId: string): (body: Schemas['UpdateMemberRequest']) => Promise<Member> {
  const writeOnline = useOnlineWrite();
  return (body) =>
    writeOnline((api) => api.sendRequest('patch', '/members/{user_id}', { path: { user_id: userId }, body }));
}
