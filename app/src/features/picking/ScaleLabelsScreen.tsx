import { parseScaleLabel, type ScaleLabelLayout, scaleLabelLayout } from '@grocer/core/picking/scale-label';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Card, Section } from '../../ui/Card';
import { FieldRow } from '../../ui/form/FieldRow';
import { NumberField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { Loaded } from '../../ui/Loaded';
import { ScanField } from '../../ui/scanner/ScanField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useScaleLabelLayout, useSetScaleLabelLayout } from './queries';

const TITLE = 'Scale labels';
const VALUE_KINDS = [
  { value: 'grams', label: 'Grams' },
  { value: 'hundredthsOfPound', label: 'Pounds' },
  { value: 'price', label: 'Price' },
];

export function ScaleLabelsScreen(): ReactElement {
  const query = useScaleLabelLayout();
  if (query.data) return <LayoutForm savedLayout={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query} />
    </Screen>
  );
}

function LayoutForm({ savedLayout }: { savedLayout: ScaleLabelLayout }): ReactElement {
  const go = useGo();
  const setLayout = useSetScaleLabelLayout();
  const [sampleBarcode, setSampleBarcode] = useState('');
  const form = useSettingsForm({
    schema: scaleLabelLayout,
    saved: savedLayout,
    save: (layout) => setLayout(layout).then(go.back),
  });
  const draftLayout = scaleLabelLayout.safeParse(useWatch({ control: form.control })).data;

  return (
    <SettingsScreen title={TITLE} form={form}>
      <Card>
        <ToggleField
          form={form}
          name="enabled"
          label="Read scale labels"
          hint="Pickers scan the label that your scale prints instead of typing the weight."
        />
      </Card>
      <Section title="The barcode on a label">
        <Card gap="lg">
          <TextField
            form={form}
            name="prefix"
            label="Starts with"
            hint="Use X for a digit that varies: 2X is anything from 20 to 29."
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FieldRow>
            <NumberField form={form} name="itemCodeLength" label="Item code" unit="digits" />
            <NumberField form={form} name="valueLength" label="Weight or price" unit="digits" />
          </FieldRow>
          <ChipsField form={form} name="valueKind" label="The last part is" options={VALUE_KINDS} />
          <Text size="small" muted>
            The item code is the product's number on your scale. Save it as the product's SKU or as one of its
            barcodes.
          </Text>
        </Card>
      </Section>
      <Section title="Try a label">
        <Card>
          <ScanField onScan={setSampleBarcode} />
          {sampleBarcode !== '' && draftLayout && (
            <LabelReading barcode={sampleBarcode} layout={draftLayout} />
          )}
        </Card>
      </Section>
    </SettingsScreen>
  );
}

function LabelReading({ barcode, layout }: { barcode: string; layout: ScaleLabelLayout }): ReactElement {
  const format = useFormat();
  const label = parseScaleLabel(barcode, { ...layout, enabled: true });
  if (!label)
    return (
      <Banner
        title={`${barcode} doesn't fit`}
        detail="Check its first digits, and that every digit is there."
      />
    );

  const { itemCode, value, valueKind } = label;
  const readings = {
    grams: `${value} g`,
    hundredthsOfPound: `${value / 100} lb`,
    price: format.money(value),
  };
  return (
    <Banner
      tone="green"
      icon={CircleCheck}
      title={`Item ${itemCode}, ${readings[valueKind]}`}
      detail="If the label says the same, the layout is right."
    />
  );
}
