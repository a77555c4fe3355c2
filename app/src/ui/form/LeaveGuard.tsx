import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { ConfirmSheet } from '../Confirm';
import type { Form } from './use-form';

/** Asks before a screen is left with changes that have not been saved. */
export function LeaveGuard<Values extends FieldValues>({
  form,
  onDiscard,
}: {
  form: Form<Values>;
  /** Runs before the screen is left. */
  onDiscard?: () => Promise<void>;
}): ReactElement | null {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !form.saving, ({ data }) => setLeaving(data.action));

  async function discardChanges(action: NavigationAction): Promise<void> {
    await onDiscard?.();
    navigation.dispatch(action);
  }

  if (!leaving) return null;
  return <DiscardSheet onDiscard={() => discardChanges(leaving)} onClose={() => setLeaving(undefined)} />;
}

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => unknown;
  onClose: () => void;
}): ReactElement {
  return (
    <ConfirmSheet
      question="Discard your changes?"
      consequence="What you entered here hasn't been saved."
      label="Discard"
      closeLabel="Keep editing"
      onPress={onDiscard}
      onClose={onClose}
    />
  );
}
