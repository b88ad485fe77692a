import type { ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { useOpenSource } from '../../hooks/copilot/useOpenSource';
import { radius, spacing } from '../../theme/tokens';
import type { Source } from '../../types/copilot';
import { AppText } from '../ui/AppText';
import { DividedList } from '../ui/Divider';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function SourceList({ sources, isNumbered }: { sources: Source[]; isNumbered?: boolean }): ReactNode {
  const openSource = useOpenSource();
  return (
    <DividedList>
      {sources.map((source, index) => (
        <ListRow
          key={index}
          title={source.title}
          subtitle={source.subtitle}
          leading={isNumbered && <SourceNumber number={index + 1} />}
          onPress={() => openSource(source)}
        />
      ))}
    </DividedList>
  );
}

function SourceNumber({ number }: { number: number }): ReactNode {
  return (
    <Column align="center" style={useStyles().number}>
      <AppText variant="badge" tone="violet">
        {number}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  number: {
    minWidth: spacing.xl,
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: tones.violet.tint,
  },
}));
