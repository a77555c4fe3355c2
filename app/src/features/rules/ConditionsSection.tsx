import { MAX_CONDITIONS, type RuleFields } from '@grocer/core/rules/rule';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import type { Form } from '../../ui/form/use-form';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CONDITION_OPTIONS } from './clause-options';
import { ConditionFields } from './ConditionFields';
import type { RuleOptions } from './use-rule-options';

const PICKER_OPTIONS = Object.values(CONDITION_OPTIONS).map(({ label, initialValue }) => ({
  value: initialValue.kind,
  label,
}));

export function ConditionsSection({
  form,
  options,
}: {
  form: Form<RuleFields>;
  options: RuleOptions;
}): ReactElement {
  const { fields: conditions, append, remove } = useFieldArray({ control: form.control, name: 'conditions' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="When">
      {conditions.length === 0 && (
        <Card>
          <Text muted>On every order, until you add a condition.</Text>
        </Card>
      )}
      {conditions.map(({ id, kind }, index) => (
        <Card key={id}>
          <Row justify="space-between">
            <Text bold>{`${index === 0 ? '' : 'and '}${CONDITION_OPTIONS[kind].opening}`}</Text>
            <Button
              label={`Remove condition: ${CONDITION_OPTIONS[kind].label}`}
              kind="plain"
              icon={X}
              iconOnly
              onPress={() => remove(index)}
            />
          </Row>
          <ConditionFields form={form} index={index} kind={kind} options={options} />
        </Card>
      ))}
      {conditions.length < MAX_CONDITIONS && (
        <Button
          label="Add a condition"
          kind="soft"
          icon={Plus}
          opensSheet
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          label="What does it depend on?"
          options={PICKER_OPTIONS}
          value={undefined}
          onChange={(kind) => append(CONDITION_OPTIONS[kind].initialValue, { shouldFocus: false })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
