import type { DateTimePickerProps } from '@/src/services/dateTimePicker';
import { colors, radii, sizes } from '@/src/theme';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties } from 'react';

export function BrowserDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleInput(text: string) {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = parseISO(`${nextParts.date}T${nextParts.time}`);
    // The input reports an empty string while one of its fields is incomplete.
    if (text !== '' && isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={parts[mode]}
      onChange={(event) => handleInput(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  padding: '0 12px',
  background: colors.raised,
  border: 0,
  borderRadius: radii.sm,
  color: colors.text,
  colorScheme: 'dark',
  font: '16px system-ui, sans-serif',
};
