import { format } from 'date-fns/format';
import { type CSSProperties, useState } from 'react';

import { timestampSchema } from '../../../core/schemas/fields';
import { LAYOUT, RADIUS, SPACE, type Theme, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimeFieldProps } from '../dateTimeField';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";
/** A maximum limits the year segment to four digits. */
const MAX_INPUT_VALUE = '2199-12-31T23:59';

export function DateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  const theme = useTheme();
  // Typing passes through incomplete dates, which stay in the field until it loses focus.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleTextChange(text: string): void {
    setTypedText(text);
    const timestamp = timestampSchema.safeParse(new Date(text).getTime());
    if (timestamp.success) onChange(timestamp.data);
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      max={MAX_INPUT_VALUE}
      value={typedText ?? format(value, INPUT_FORMAT)}
      onChange={(event) => handleTextChange(event.target.value)}
      onBlur={() => setTypedText(null)}
      style={getInputStyle(theme)}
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
