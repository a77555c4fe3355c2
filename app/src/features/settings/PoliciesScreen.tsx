import { type Policies, policies } from '@grocer/core/stores/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { TextField } from '../../ui/form/TextField';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { usePolicies } from '../stores/queries';
import { useUpdatePolicies } from './queries';

const TITLE = 'Terms and privacy';

export function PoliciesScreen(): ReactElement {
  const query = usePolicies();
  if (query.data) return <PoliciesForm saved={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query} />
    </Screen>
  );
}

function PoliciesForm({ saved }: { saved: Policies }): ReactElement {
  const form = useSettingsForm({ schema: policies, saved, save: useUpdatePolicies() });
  return (
    <SettingsScreen title={TITLE} form={form}>
      <Text muted>Your shop shows these exactly as you write them. One that is left empty is not shown.</Text>
      <Card gap="lg">
        <TextField
          form={form}
          name="terms"
          label="Terms"
          hint="Who you are, and how delivery, substitutes, cancelling and refunds work."
          multiline
          style={styles.editor}
        />
        <TextField
          form={form}
          name="privacyNotice"
          label="Privacy notice"
          hint="What you do with customers' names, addresses, phone numbers and orders."
          multiline
          style={styles.editor}
        />
      </Card>
    </SettingsScreen>
  );
}

const styles = StyleSheet.create({ editor: { height: 220 } });
