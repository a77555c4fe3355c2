import { type ReactElement, useState } from 'react';
import { useConnection } from '../../data/connection';
import { useSession } from '../../data/session';
import { usePorts } from '../../ports/ports';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type Challenge, CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInSteps({ intro }: { intro: string }): ReactElement {
  const { OtherSignIn } = usePorts();
  const { begin } = useSession();
  const { online } = useConnection();
  const [challenge, setChallenge] = useState<Challenge>();

  return (
    <>
      <Stack gap="xs">
        <Text size="display" role="heading" aria-level={2}>
          {challenge ? 'Check your email' : 'Sign in'}
        </Text>
        <Text muted>{challenge ? `We sent a code to ${challenge.email}.` : intro}</Text>
      </Stack>
      {!online && (
        <Banner tone="red" title="Can't sign in right now" detail="Check your connection and try again." />
      )}
      <Card gap="lg">
        {challenge ? (
          <CodeForm key={challenge.challengeId} challenge={challenge} onChange={setChallenge} />
        ) : (
          <EmailForm onCodeSent={setChallenge} />
        )}
      </Card>
      {OtherSignIn && <OtherSignIn onSession={begin} />}
    </>
  );
}
