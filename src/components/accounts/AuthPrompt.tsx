import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function AuthPrompt({
  question,
  label,
  onPress,
}: {
  question: string;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Row justify="center" wrap>
      <AppText variant="small" color="textSecondary">
        {question}
      </AppText>
      <Button variant="link" label={label} onPress={onPress} />
    </Row>
  );
}
