import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useSetupProgress } from './queries';
import { listBranchSteps, listStoreSteps, type SetupStep } from './setup-steps';

/** Shows owners what the store needs for its first order, and then what any other open branch still lacks. */
export function SetupChecklist(): ReactElement | null {
  const go = useGo();
  const { role } = useStore();
  const [leadingBranch, ...otherBranches] = useSetupProgress().data?.items ?? [];
  if (!leadingBranch || role !== 'owner') return null;

  const storeSteps = listStoreSteps(go, leadingBranch);
  const unfinishedBranch = otherBranches.find(
    (branch) => branch.isOpen && hasPendingStep(listBranchSteps(go, branch)),
  );

  return (
    <>
      {hasPendingStep(storeSteps) && (
        <StepList title="Get ready to take orders" steps={storeSteps}>
          {!leadingBranch.hasProduct && (
            <Button
              label="Import your products"
              kind="secondary"
              icon={FileUp}
              onPress={() => go.to('Imports')}
            />
          )}
        </StepList>
      )}
      {unfinishedBranch && (
        <StepList
          title={`Set up ${unfinishedBranch.branchName}`}
          steps={listBranchSteps(go, unfinishedBranch)}
        />
      )}
    </>
  );
}

interface StepListProps {
  title: string;
  steps: SetupStep[];
  children?: ReactNode;
}

function StepList({ title, steps, children }: StepListProps): ReactElement {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Section title={title} action={<Text size="small" muted>{`${doneCount} of ${steps.length} done`}</Text>}>
      <RowGroup>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            title={step.title}
            subtitle={step.isDone ? 'Done' : step.hint}
            leading={step.isDone ? <IconTile icon={Check} tone="green" /> : <IconTile icon={step.icon} />}
            onPress={step.onPress}
          />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}

function hasPendingStep(steps: SetupStep[]): boolean {
  return steps.some(({ isDone }) => !isDone);
}
