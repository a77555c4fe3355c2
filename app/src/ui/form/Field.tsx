import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const { red } = useTheme().tones;
  if (!message) return null;
  return (
    <Text size="small" role="alert" color={red.ink}>
      {message}
    </Text>
  );
}

interface LabelledProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
  children: ReactNode;
}

/** A control with its label above, and its hint or error beneath. */
export function Field({ label, hint, error, children }: LabelledProps): ReactElement {
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text size="small" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
