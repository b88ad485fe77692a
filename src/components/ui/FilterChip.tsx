import { useState, type ReactNode } from 'react';

import { Chip } from './Chip';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';

type Props<Value extends string> = {
  label: string;
  /** The text while the filter is off. Defaults to `label`. */
  emptyLabel?: string;
  options: Option<Value>[];
  /** Empty means that the filter is off. */
  values: Value[];
  onChange(values: Value[]): void;
  isMultiple?: boolean;
  isClearable?: boolean;
};

export function FilterChip<Value extends string>({
  label,
  emptyLabel = label,
  options,
  values,
  onChange,
  isMultiple = true,
  isClearable = true,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  const summary =
    selectedLabels.length > 1 ? `${label} · ${selectedLabels.length}` : (selectedLabels[0] ?? emptyLabel);
  return (
    <>
      <Chip
        label={summary}
        accessibilityLabel={`${label} filter: ${selectedLabels.join(', ') || 'all'}`}
        isSelected={isClearable && values.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={values}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          isMultiple={isMultiple}
          isClearable={isClearable}
        />
      )}
    </>
  );
}
