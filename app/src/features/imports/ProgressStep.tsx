import { sum } from '@grocer/core/decimal';
import { ROW_OUTCOMES } from '@grocer/core/imports/catalog-import';
import { formatNumber, plural } from '@grocer/core/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageDown from 'lucide-react-native/icons/image-down';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OutcomeCounts } from './OutcomeCounts';
import { ProblemList } from './ProblemList';
import type { ImportStepProps } from './queries';

/** Shows an import that is running, done or failed. */
export function ProgressStep({ catalogImport, actions }: ImportStepProps): ReactElement {
  const go = useGo();
  const { fileName, state, layout, counts, pendingImageCount } = catalogImport;
  const processedCount = sum(ROW_OUTCOMES.map((outcome) => counts[outcome]));

  return (
    <Screen
      title={state === 'running' ? 'Importing' : 'Import'}
      subtitle={fileName}
      footer={
        state === 'failed' ? (
          <Button label="Carry on importing" writes onPress={() => actions.apply()} />
        ) : (
          <Button
            label="See your products"
            kind={state === 'done' ? 'primary' : 'secondary'}
            onPress={() => go.toTab('Products')}
          />
        )
      }
    >
      {state === 'failed' && (
        <Banner
          tone="red"
          title="The import stopped part-way"
          detail="Something went wrong on our side. Nothing is lost, and it can carry on from where it stopped."
        />
      )}
      {state === 'done' ? (
        <Banner
          tone="green"
          icon={CircleCheck}
          title="Import finished"
          detail={`${plural(counts.created + counts.updated, 'product')} saved.`}
        />
      ) : (
        <Card>
          <Text bold figures>{`${formatNumber(processedCount)} of ${plural(layout.rowCount, 'row')}`}</Text>
          <ProgressBar fraction={processedCount / layout.rowCount} tone="blue" />
          {state === 'running' && (
            <Text size="small" muted>
              You can leave this screen. The import carries on, and your shop stays open.
            </Text>
          )}
        </Card>
      )}
      {pendingImageCount > 0 && (
        <Banner
          tone="blue"
          icon={ImageDown}
          title="Fetching pictures in the background"
          detail={`${plural(pendingImageCount, 'product')} to go.`}
        />
      )}
      <OutcomeCounts counts={counts} />
      {state === 'done' && counts.createdWithoutStock > 0 && (
        <Button label="Add their stock" kind="soft" icon={PackagePlus} onPress={() => go.to('GoodsIn')} />
      )}
      <ProblemList catalogImport={catalogImport} />
    </Screen>
  );
}
