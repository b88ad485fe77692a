import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatInterval } from '../../domain/inspections/presentation';
import { STARTER_TEMPLATES } from '../../domain/inspections/starterTemplates';
import { formatCount } from '../../utils/text';
import { Column } from '../ui/Layout';
import { ListCard, ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';

export function StarterTemplateList(): ReactNode {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <SectionHeading title="Start from an example" />
      <ListCard>
        {STARTER_TEMPLATES.map(({ key, name, icon, tone, items, intervalDays }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={name}
            subtitle={`${formatCount(items.length, 'item')} · ${formatInterval(intervalDays)}`}
            onPress={() => navigation.navigate('NewInspectionTemplate', { starterKey: key })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
