import { authApi, CODE_LIFE_MINUTES } from '@grocer/core/auth/api';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/Stack';
import { useRequestCode, useSignIn } from './queries';

export interface Challenge {
  challengeId: string;
  email: string;
  setsPassword: boolean;
}

interface CodeFormProps {
  challenge: Challenge;
  /** Called with a new challenge, or with none to start again. */
  onChange: (challenge: Challenge | undefined) => void;
}

export function CodeForm({ challenge, onChange }: CodeFormProps): ReactElement {
  const { challengeId, email, setsPassword } = challenge;
  const requestCode = useRequestCode();
  const form = useForm({
    schema: authApi.signInWithCode.input,
    defaults: { challengeId, code: '', newPassword: setsPassword ? '' : undefined },
    onSubmit: useSignIn(authApi.signInWithCode),
  });

  async function resend(): Promise<void> {
    onChange({ ...challenge, ...(await requestCode({ email })) });
    showDone('We sent a new code.');
  }

  return (
    <>
      <TextField
        form={form}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFE_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {setsPassword && (
        <TextField
          form={form}
          name="newPassword"
          label="New password"
          hint="At least 8 characters. Your other devices will be signed out."
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
        />
      )}
      <Stack gap="xs">
        <SubmitButton form={form} label={setsPassword ? 'Save password and sign in' : 'Sign in'} />
        <Button kind="plain" writes label="Send a new code" onPress={resend} />
        <Button kind="plain" label="Use another email" onPress={() => onChange(undefined)} />
      </Stack>
    </>
  );
}
