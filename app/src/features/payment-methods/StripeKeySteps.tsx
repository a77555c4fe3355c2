import { getRequiredAccess, STRIPE_PERMISSIONS } from '@grocer/core/cards/account';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement, ReactNode } from 'react';
import { openUrl } from '../../data/open-url';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import type { Form } from '../../ui/form/use-form';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const API_KEYS_URL = 'https://dashboard.stripe.com/apikeys';

export type KeyForm = Form<{ apiKey: string }>;

export function StripeKeySteps({ form }: { form: KeyForm }): ReactElement {
  return (
    <>
      <Step number={1} title="Sign in to Stripe, or sign up">
        <Button
          label="Open Stripe"
          kind="secondary"
          icon={ExternalLink}
          onPress={() => openUrl(API_KEYS_URL)}
        />
      </Step>
      <Step number={2} title="Press “Create restricted key”">
        <Text size="small" muted>
          Name it after your shop. Set these permissions, and leave the rest at None.
        </Text>
        <Row wrap>
          {STRIPE_PERMISSIONS.map((permission) => (
            <Badge key={permission} label={`${permission}: ${getRequiredAccess(permission)}`} tone="blue" />
          ))}
        </Row>
      </Step>
      <Step number={3} title="Copy the key, and paste it here">
        <TextField
          form={form}
          name="apiKey"
          label="Restricted key"
          placeholder="rk_live_…"
          hint="It's stored encrypted, and never shown again."
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Step>
    </>
  );
}

function Step({
  number,
  title,
  children,
}: {
  number: number;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Badge label={String(number)} />
      <Stack fill gap="sm">
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
