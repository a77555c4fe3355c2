import { PACK_UNITS } from '@grocer/core/catalog/pack-size';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Card, RowGroup, Section } from '../../../ui/Card';
import { FieldRow } from '../../../ui/form/FieldRow';
import { MultiChipsField } from '../../../ui/form/MultiChipsField';
import { MoneyField, NumberField } from '../../../ui/form/NumberField';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { ListRow } from '../../../ui/ListRow';
import { useTheme } from '../../../ui/theme';
import { ALLERGEN_OPTIONS } from '../allergen-options';
import { BarcodesField } from './BarcodesField';
import type { ProductForm } from './product-form';

const PACK_UNIT_LABELS = {
  g: 'grams',
  kg: 'kilograms',
  ml: 'millilitres',
  l: 'litres',
  oz: 'ounces',
  lb: 'pounds',
  'fl oz': 'fluid ounces',
  pt: 'pints',
  qt: 'quarts',
  gal: 'gallons',
  pack: 'items',
};
const PACK_UNIT_OPTIONS = PACK_UNITS.map((value) => ({ value, label: PACK_UNIT_LABELS[value] }));

/** The optional fields, collapsed until requested. */
export function DetailFields({ form }: { form: ProductForm }): ReactElement {
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          title="More details"
          subtitle="Brand, pack size, description, allergens, barcodes, cost and shelf"
          trailing={<ChevronDown size={20} color={theme.muted} />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <Section title="For customers">
        <Card gap="lg">
          <TextField form={form} name="brand" label="Brand" />
          <FieldRow>
            <NumberField form={form} name="packSize.amount" label="Pack size" />
            <SelectField form={form} name="packSize.unit" label="Measured in" options={PACK_UNIT_OPTIONS} />
          </FieldRow>
          <TextField form={form} name="description" label="Description" multiline />
          <MultiChipsField form={form} name="allergens" label="Allergens" options={ALLERGEN_OPTIONS} />
        </Card>
      </Section>
      <Section title="For your team">
        <Card gap="lg">
          <BarcodesField form={form} />
          <MoneyField
            form={form}
            name="cost"
            label="Cost"
            hint="What you pay for one unit. Waste is valued at this."
          />
          <TextField
            form={form}
            name="shelf"
            label="Shelf location"
            placeholder="A3"
            autoCapitalize="characters"
          />
        </Card>
      </Section>
    </>
  );
}
