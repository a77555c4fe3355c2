import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';
import { useConnection } from '../../data/connection';
import { useSession } from '../../data/session';
import { usePorts } from '../../ports/ports';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { type Challenge, CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  const { OtherSignIn } = usePorts();
  const { begin } = useSession();
  const { online } = useConnection();
  const [challenge, setChallenge] = useState<Challenge>();

  return (
    <Screen title="Grocer" leading={<IconTile icon={ShoppingBasket} tone="green" />}>
      <Stack gap="xs">
        <Text size="display" role="heading" aria-level={2}>
          {challenge ? 'Check your email' : 'Sign in'}
        </Text>
        <Text muted>
          {challenge
            ? `We sent a code to ${challenge.email}.`
            : 'Shop at your local grocer, or run your own. New here? The same steps make your account.'}
        </Text>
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
    </Screen>
  );
}
