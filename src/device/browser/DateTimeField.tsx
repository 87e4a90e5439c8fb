import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type CSSProperties, useState } from 'react';

import { timestampSchema } from '../../../core/schemas/fields';
import { LAYOUT, RADIUS, SPACE, type Theme, TYPOGRAPHY } from '../../constants/theme';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimeFieldProps } from '../dateTimeField';

/** A maximum limits the year segment to four digits. */
const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', max: '2199-12-31' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", max: '2199-12-31T23:59' },
};

export function DateTimeField({
  label,
  mode = 'datetime',
  value,
  disabled,
  onChange,
  onClear,
  onBlur,
}: DateTimeFieldProps) {
  const theme = useTheme();
  const isDisabled = useIsLocked() || disabled;
  const { type, pattern, max } = INPUTS[mode];
  // Typing passes through incomplete dates, which stay in the field until it loses focus.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleTextChange(text: string): void {
    setTypedText(text);
    const timestamp = timestampSchema.safeParse(parseISO(text).getTime());
    if (timestamp.success) onChange(timestamp.data);
    else onClear?.();
  }

  function handleBlur(): void {
    setTypedText(null);
    onBlur?.();
  }

  return (
    <input
      type={type}
      aria-label={label}
      max={max}
      disabled={isDisabled}
      value={typedText ?? (value === null ? '' : format(value, pattern))}
      onChange={(event) => handleTextChange(event.target.value)}
      onBlur={handleBlur}
      style={{ ...getInputStyle(theme), opacity: isDisabled ? 0.5 : 1 }}
    />
  );
}

function getInputStyle({ colors, isDark }: Theme): CSSProperties {
  return {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: LAYOUT.controlHeight,
    paddingInline: SPACE.lg,
    border: `1.5px solid ${colors.outline}`,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceVariant,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: 'system-ui, sans-serif',
    fontSize: TYPOGRAPHY.body.fontSize,
  };
}
