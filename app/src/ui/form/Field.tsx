import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme';

interface LabelledProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
  children: ReactNode;
}

/** A control with its label above, and its hint or error beneath. */
export function Field({ label, hint, error, children }: LabelledProps): ReactElement {
  const { red } = useTheme().tones;
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      {children}
      {error ? (
        <Text size="small" role="alert" color={red.ink}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="small" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
