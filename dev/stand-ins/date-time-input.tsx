import { PALETTES } from '@/constants/palette';
import { FONT_FAMILIES } from '@/constants/typography';
import type { DateTimeInputProps } from '@/services/ports/platform';
import { type ReactNode, useState } from 'react';

/** The browser's date or time input, in place of the system pickers. */
export function BrowserDateTimeInput({
  label,
  mode,
  value,
  onChange,
  colorScheme,
}: DateTimeInputProps): ReactNode {
  // Typing a date passes through blanks and years such as 0002, which a picker never produces.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const dateLimits = mode === 'date' ? { min: '1970-01-01', max: '2099-12-31' } : {};
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={typedValue ?? value}
      {...dateLimits}
      onChange={({ target }) => {
        setTypedValue(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setTypedValue(null)}
      style={{
        colorScheme,
        color: PALETTES[colorScheme].text,
        font: `1rem ${FONT_FAMILIES.semibold}`,
        background: 'none',
        outline: 'none',
        minHeight: 48,
        width: '100%',
      }}
    />
  );
}
