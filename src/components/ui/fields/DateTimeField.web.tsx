import { useContext, useState, type CSSProperties, type ReactNode } from 'react';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldFrame } from './FieldFrame';
import { FormSubmitContext } from '../../../context/formSubmit';
import { useTheme } from '../../../context/theme';
import { radius, TOUCH_TARGET, typography } from '../../../theme/tokens';
import { convertToZonedTime, DEVICE_TIMEZONE, getTimezoneCity, parseZonedTime } from '../../../utils/dates';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DDTHH:mm' };
// The browser reports years such as 0020 while the user is still typing 2027.
const COMPLETE_YEAR_PATTERN = /^(19|20|21)\d\d-/;

export function DateTimeField({
  value,
  onChange,
  timezone,
  mode = 'datetime',
  hint,
  ...frameProps
}: DateTimeFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const submitForm = useContext(FormSubmitContext);
  const [typedText, setTypedText] = useState<string | null>(null);
  const timezoneHint =
    mode === 'datetime' && timezone !== DEVICE_TIMEZONE ? `${getTimezoneCity(timezone)} time` : undefined;

  function changeText(text: string): void {
    setTypedText(text);
    onChange(COMPLETE_YEAR_PATTERN.test(text) ? parseZonedTime(text, timezone) : null);
  }

  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: TOUCH_TARGET + 2,
    padding: '0 14px',
    border: `1px solid ${frameProps.error ? colors.danger : colors.controlBorder}`,
    borderRadius: radius.control,
    background: colors.surface,
    color: value ? colors.text : colors.textSecondary,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineColor: colors.primary,
  };
  return (
    <FieldFrame {...frameProps} hint={hint ?? timezoneHint}>
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={frameProps.label}
        value={typedText ?? (value ? convertToZonedTime(value, timezone).format(INPUT_FORMATS[mode]) : '')}
        max={mode === 'date' ? '2199-12-31' : '2199-12-31T23:59'}
        onChange={(event) => changeText(event.target.value)}
        onBlur={() => setTypedText(null)}
        onKeyDown={({ key }) => key === 'Enter' && submitForm?.()}
        style={style}
      />
    </FieldFrame>
  );
}
