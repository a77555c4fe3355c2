import { columnMapping } from '@grocer/core/imports/catalog-import';
import { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField } from '@grocer/core/imports/fields';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { Option } from '../../ui/Chips';
import { FilterChip } from '../../ui/FilterChip';
import { Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { useTask } from '../../ui/use-task';
import type { ImportStepProps } from './queries';
import { listSheetOptions } from './setting-options';
import { SettingChips } from './SettingChips';

const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: 'Leave out' },
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: IMPORT_FIELD_LABELS[field] })),
];

export function MappingStep({
  catalogImport,
  actions,
  onClose,
}: ImportStepProps & { onClose: () => void }): ReactElement {
  const { fileName, layout, state } = catalogImport;
  const isTablet = useIsTablet();
  const [mapping, setMapping] = useState(layout.columns.map(({ field }) => field));
  const [selectSheet] = useTask((sheetName: string) => actions.update({ sheetName }));
  const hasPrice = mapping.includes('price') || mapping.includes('pricePerKg');
  const errorMessage = columnMapping.safeParse(mapping).error?.issues[0]?.message;

  /** Moves `field` to the column at `index`, from any column that has it. */
  function assignField(index: number, field: ImportField | null): void {
    const nextMapping = mapping.map((current) => (current === field ? null : current));
    nextMapping[index] = field;
    setMapping(nextMapping);
  }

  async function saveMapping(): Promise<void> {
    await actions.update({ mapping });
    onClose();
  }

  return (
    <Screen
      title="What's in each column?"
      subtitle={fileName}
      width="page"
      {...(state === 'ready' && { onBack: onClose })}
      footer={
        <Stack align={isTablet ? 'flex-end' : 'stretch'}>
          <Button label="See the preview" writes disabled={Boolean(errorMessage)} onPress={saveMapping} />
        </Stack>
      }
    >
      <SettingChips
        label="Sheet"
        options={listSheetOptions(layout)}
        value={layout.sheetName}
        onChange={selectSheet}
      />
      {errorMessage && <Banner title={errorMessage} />}
      {!errorMessage && !hasPrice && (
        <Banner
          tone="blue"
          title="No column is the price yet"
          detail="New products need a name and a price."
        />
      )}
      <Grid columnCount={isTablet ? 2 : 1}>
        {layout.columns.map(({ header, samples }, index) => {
          const title = header || `Column ${index + 1}`;
          if (samples.length === 0) return null;
          return (
            <Card key={index} gap="sm" style={styles.card}>
              <Row>
                <Stack fill>
                  <Text bold numberOfLines={3}>
                    {title}
                  </Text>
                </Stack>
                <FilterChip
                  label={title}
                  options={FIELD_OPTIONS}
                  value={mapping[index]}
                  onChange={(field) => assignField(index, field)}
                />
              </Row>
              <Stack gap="none">
                {samples.map((sample) => (
                  <Text key={sample} size="small" muted numberOfLines={1}>
                    {sample}
                  </Text>
                ))}
              </Stack>
            </Card>
          );
        })}
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
