import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '../../src/ports/date-time-input';
import { useTheme } from '../../src/ui/theme';
import { fontFamily, radius, size, space, textSizes } from '../../src/ui/tokens';

export function WebDateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={({ target }) => onChange(target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.target + space.xs,
        paddingInline: space.md,
        border: `1px solid ${invalid ? theme.tones.red.ink : theme.outline}`,
        borderRadius: radius.control,
        backgroundColor: theme.surface,
        color: theme.text,
        fontFamily,
        fontSize: textSizes.body.fontSize,
      }}
    />
  );
}
