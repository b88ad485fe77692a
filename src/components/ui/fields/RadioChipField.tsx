import type { ReactNode } from 'react';

import type { FieldBinding } from '../../../hooks/useForm';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import type { Option } from '../options';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

/** Picks one of a few options, all of which stay in view. */
export function RadioChipField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldFrameProps & FieldBinding<Value> & { options: Option<Value>[] }): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap gap="sm" role="radiogroup" aria-label={frameProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
