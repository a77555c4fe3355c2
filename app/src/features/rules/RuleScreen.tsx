import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useRules } from './queries';
import { RuleForm } from './RuleForm';

export function NewRuleScreen(): ReactElement {
  return <RuleForm rule={undefined} />;
}

export function RuleScreen({ ruleId }: { ruleId: string }): ReactElement {
  const query = useRules();
  const rule = query.data?.items.find(({ id }) => id === ruleId);

  if (rule) return <RuleForm key={ruleId} rule={rule} />;
  return (
    <Screen title="Rule">
      <Loaded query={query}>
        {() => (
          <EmptyState icon={Workflow} title="This rule was deleted" detail="Go back to see your rules." />
        )}
      </Loaded>
    </Screen>
  );
}
