import type { ReactNode } from 'react';

import { useOpenSource } from '../../hooks/copilot/useOpenSource';
import type { Source } from '../../types/copilot';
import { Badge } from '../ui/Badge';
import { DividedList } from '../ui/Divider';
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
          leading={isNumbered && <Badge label={String(index + 1)} tone="violet" />}
          onPress={() => openSource(source)}
        />
      ))}
    </DividedList>
  );
}
