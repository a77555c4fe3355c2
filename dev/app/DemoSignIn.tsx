import { usePorts } from '@grocer/app/src/ports/ports';
import { Button } from '@grocer/app/src/ui/Button';
import { Section } from '@grocer/app/src/ui/Card';
import { Row } from '@grocer/app/src/ui/Stack';
import type { Session } from '@grocer/core/auth/api';
import { type Role, ROLE_LABELS, ROLES } from '@grocer/core/team/roles';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { demoEmail } from '../demo/people';

export function DemoSignIn({ onSession }: { onSession: (session: Session) => Promise<void> }): ReactElement {
  const { serverUrl } = usePorts();

  async function signInAs(role: Role): Promise<void> {
    const body = JSON.stringify({ email: demoEmail(role) });
    const response = await fetch(`${serverUrl}/dev/sign-in`, { method: 'POST', body });
    await onSession(await response.json());
  }

  return (
    <Section
      title="Try the demo store as"
      action={
        <Button label="Open mailbox" kind="plain" onPress={() => Linking.openURL(`${serverUrl}/dev/mail`)} />
      }
    >
      <Row wrap>
        {ROLES.map((role) => (
          <View key={role} style={styles.cell}>
            <Button label={ROLE_LABELS[role]} kind="secondary" writes onPress={() => signInAs(role)} />
          </View>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '40%' } });
