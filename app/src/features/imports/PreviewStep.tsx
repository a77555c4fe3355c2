import type { ImportCounts } from '@grocer/core/imports/catalog-import';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { useConnection } from '../../data/connection';
import { useBranchOptions } from '../../data/use-branch-options';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { useTask } from '../../ui/use-task';
import { ColumnSummary } from './ColumnSummary';
import { OutcomeCounts } from './OutcomeCounts';
import { ProblemList } from './ProblemList';
import type { ImportStepProps } from './queries';
import { SampleChanges } from './SampleChanges';
import { listDecimalMarkOptions, listSheetOptions } from './setting-options';
import { SettingChips } from './SettingChips';

export function PreviewStep({
  catalogImport,
  actions,
  onEditMapping,
}: ImportStepProps & { onEditMapping: () => void }): ReactElement {
  const { fileName, layout, settings, counts } = catalogImport;
  const isTablet = useIsTablet();
  const { online } = useConnection();
  const { branchOptions } = useBranchOptions();
  const [fetchImages, setFetchImages] = useState(false);
  const [updateSettings, isUpdating] = useTask(actions.update);
  const hasStock = layout.columns.some(({ field, samples }) => field === 'stock' && samples.length > 0);
  const actionLabel = getActionLabel(counts, fetchImages);

  return (
    <Screen
      title="Check before importing"
      subtitle={`${fileName} · ${plural(layout.rowCount, 'row')}`}
      width="page"
      footer={
        <Stack align={isTablet ? 'flex-end' : 'stretch'}>
          <Button
            label={isUpdating ? 'Reading your file…' : (actionLabel ?? 'Nothing to change')}
            busy={isUpdating}
            disabled={isUpdating || !actionLabel}
            writes
            onPress={() => actions.apply({ fetchImages })}
          />
        </Stack>
      }
    >
      <OutcomeCounts counts={counts} />
      <Grid columnCount={isTablet ? 2 : 1} gap="xl">
        <Stack gap="xl">
          <Section title="How the file is read">
            <Card gap="lg">
              <ColumnSummary layout={layout} onEdit={onEditMapping} />
              <SettingChips
                label="Sheet"
                options={listSheetOptions(layout)}
                value={layout.sheetName}
                onChange={(sheetName) => updateSettings({ sheetName })}
              />
              <SettingChips
                label={`${layout.ambiguousNumber} means`}
                options={listDecimalMarkOptions(layout)}
                value={settings.decimalMark}
                onChange={(decimalMark) => updateSettings({ decimalMark })}
              />
              {hasStock && (
                <>
                  <SettingChips
                    label="The stock is at"
                    options={branchOptions}
                    value={settings.branchId}
                    onChange={(branchId) => updateSettings({ branchId })}
                  />
                  <Toggle
                    label="This file is a stock count"
                    hint="Also replace the stock of products you already have."
                    value={settings.isCount}
                    disabled={isUpdating || !online}
                    onChange={(isCount) => updateSettings({ isCount })}
                  />
                </>
              )}
              {counts.withImageUrls > 0 && (
                <Toggle
                  label="Fetch pictures"
                  hint={`From the web addresses in the file, for ${plural(counts.withImageUrls, 'product')}.`}
                  value={fetchImages}
                  onChange={setFetchImages}
                />
              )}
            </Card>
          </Section>
          <ProblemList catalogImport={catalogImport} />
        </Stack>
        <SampleChanges changes={catalogImport.sampleChanges} counts={counts} />
      </Grid>
    </Screen>
  );
}

/** Undefined if applying the import would do nothing. */
function getActionLabel(
  { created, updated, withImageUrls }: ImportCounts,
  fetchImages: boolean,
): string | undefined {
  if (created > 0) return `Import ${plural(created + updated, 'product')}`;
  if (updated > 0) return `Change ${plural(updated, 'product')}`;
  return fetchImages && withImageUrls > 0 ? 'Fetch the pictures' : undefined;
}
