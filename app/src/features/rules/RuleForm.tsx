import { rulesApi } from '@grocer/core/rules/api';
import { describeRule } from '@grocer/core/rules/describe-rule';
import { type Rule, ruleFields } from '@grocer/core/rules/rule';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { showDone } from '../../data/toast';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { ToggleField } from '../../ui/form/ToggleField';
import { useDeletion } from '../../ui/form/use-deletion';
import { useForm } from '../../ui/form/use-form';
import { SummaryScreen } from '../cart/SummaryScreen';
import { EFFECT_OPTIONS } from './clause-options';
import { ConditionsSection } from './ConditionsSection';
import { EffectSection } from './EffectSection';
import { useRulesAction } from './queries';
import { SampleCart } from './SampleCart';
import { useRuleOptions } from './use-rule-options';

/** The form holds the fields of every kind of effect, and the schema keeps those of the selected kind. */
const EFFECT_DEFAULTS = { minimumAge: 18, scope: 'each' as const, ids: [], name: '', message: '' };

export function RuleForm({ rule }: { rule: Rule | undefined }): ReactElement {
  const go = useGo();
  const createRule = useRulesAction(rulesApi.create);
  const updateRule = useRulesAction(rulesApi.update);
  const deleteRule = useRulesAction(rulesApi.delete);
  const form = useForm({
    schema: ruleFields,
    defaults: { conditions: [], active: true, ...rule, effect: { ...EFFECT_DEFAULTS, ...rule?.effect } },
    async onSubmit(fields) {
      await (rule ? updateRule({ ...fields, ruleId: rule.id }) : createRule(fields));
      showDone('Rule saved');
      go.back();
    },
  });
  const validRule = ruleFields.safeParse(useWatch({ control: form.control })).data;
  const options = useRuleOptions(validRule);

  const [deleteAndLeave, isDeleting] = useDeletion((ruleId: string) => deleteRule({ ruleId }).then(go.back));

  return (
    <SummaryScreen
      title={rule ? 'Rule' : 'New rule'}
      actions={
        rule && (
          <ConfirmButton
            label="Delete rule"
            icon={Trash}
            iconOnly
            kind="secondary"
            question="Delete this rule?"
            consequence="It stops applying straight away. Orders already placed stay as they are."
            onPress={() => deleteAndLeave(rule.id)}
          />
        )
      }
      summary={<SampleCart rule={validRule} options={options} />}
      mainAction={<SubmitButton form={form} label="Save rule" />}
    >
      <ConditionsSection form={form} options={options} />
      <EffectSection form={form} options={options} />
      {validRule && (
        <Banner {...EFFECT_OPTIONS[validRule.effect.kind]} title={describeRule(validRule, options)} />
      )}
      {rule && (
        <Card>
          <ToggleField form={form} name="active" label="In use" hint="Switch it off to pause this rule." />
        </Card>
      )}
      {!isDeleting && <LeaveGuard form={form} />}
    </SummaryScreen>
  );
}
