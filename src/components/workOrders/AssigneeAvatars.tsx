import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Layout';

const MAX_AVATAR_COUNT = 3;

export function AssigneeAvatars({ names }: { names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <Row accessible role="img" aria-label={`Assigned to ${names.join(', ')}`} gap="xs">
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar key={index} name={name} size={26} />
      ))}
      {names.length > MAX_AVATAR_COUNT && (
        <AppText variant="badge" color="textSecondary">{`+${names.length - MAX_AVATAR_COUNT}`}</AppText>
      )}
    </Row>
  );
}
