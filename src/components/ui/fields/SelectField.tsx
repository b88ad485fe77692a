import { useState, type ReactNode } from 'react';

import type { FieldBinding } from '../../../hooks/useForm';
import type { Option } from '../options';
import { OptionSheet } from '../OptionSheet';
import { FieldButton } from './FieldButton';
import type { FieldFrameProps } from './FieldFrame';

type Props = FieldFrameProps & {
  options: Option[];
  placeholder?: string;
  emptyMessage?: string;
  sheetHeader?: ReactNode;
  isClearable?: boolean;
};

/** Picks several options in a searchable sheet. */
export function MultiSelectField(props: Props & FieldBinding<string[]>): ReactNode {
  return <SheetField isMultiple isClearable {...props} />;
}

/** Picks one option in a searchable sheet. */
export function SelectField({ value, onChange, ...props }: Props & FieldBinding<string | null>): ReactNode {
  return (
    <SheetField
      {...props}
      value={value === null ? [] : [value]}
      onChange={(values) => onChange(values[0] ?? null)}
    />
  );
}

function SheetField(props: Props & FieldBinding<string[]> & { isMultiple?: boolean }): ReactNode {
  const { options, value, onChange, emptyMessage, sheetHeader, isMultiple, isClearable, ...buttonProps } =
    props;
  const [isOpen, setIsOpen] = useState(false);
  const text = options
    .filter((option) => value.includes(option.value))
    .map((option) => option.label)
    .join(', ');
  return (
    <FieldButton {...buttonProps} text={text} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          selectedValues={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          isMultiple={isMultiple}
          isClearable={isClearable}
          header={sheetHeader}
          emptyMessage={emptyMessage}
        />
      )}
    </FieldButton>
  );
}
