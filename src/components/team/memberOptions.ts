import { getMemberAppearance } from '../../domain/team/members';
import type { Member } from '../../types/api';
import type { Option } from '../ui/options';

export function listMemberOptions(members: Member[]): Option[] {
  return members.map((member) => ({
    value: member.id,
    label: member.displayName,
    description: getMemberAppearance(member).label,
  }));
}
