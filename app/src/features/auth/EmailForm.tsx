import { authApi } from '@grocer/core/auth/api';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { EmailField, TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/Stack';
import type { Challenge } from './CodeForm';
import { useRequestCode, useSignIn } from './queries';

const withPassword = authApi.signInWithPassword.input;
const emailOnly = withPassword.extend({ password: z.string() });

export function EmailForm({ onCodeSent }: { onCodeSent: (challenge: Challenge) => void }): ReactElement {
  const requestCode = useRequestCode();
  const signIn = useSignIn(authApi.signInWithPassword);
  const [usePassword, setUsePassword] = useState(false);
  const form = useForm({
    schema: usePassword ? withPassword : emailOnly,
    defaults: { email: '', password: '' },
    onSubmit: (values) => (usePassword ? signIn(values) : sendCode(values.email, false)),
  });

  async function sendCode(email: string, setsPassword: boolean): Promise<void> {
    onCodeSent({ ...(await requestCode({ email })), email, setsPassword });
  }

  async function resetPassword(): Promise<void> {
    if (await form.trigger('email')) await sendCode(form.getValues('email'), true);
  }

  return (
    <>
      <EmailField form={form} name="email" label="Email" />
      {usePassword && (
        <TextField
          form={form}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
      )}
      <Stack gap="xs">
        <SubmitButton form={form} label={usePassword ? 'Sign in' : 'Email me a code'} />
        <Button
          kind="plain"
          label={usePassword ? 'Use a code instead' : 'Use a password'}
          onPress={() => setUsePassword(!usePassword)}
        />
        {usePassword && (
          <Button kind="plain" writes label="Set or reset my password" onPress={resetPassword} />
        )}
      </Stack>
    </>
  );
}
