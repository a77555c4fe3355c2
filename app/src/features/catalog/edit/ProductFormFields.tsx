import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/Card';
import { FieldRow } from '../../../ui/form/FieldRow';
import { MoneyField, NumberField } from '../../../ui/form/NumberField';
import { TextField } from '../../../ui/form/TextField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { TaxRateField } from '../../billing/TaxRateField';
import { QuantityField } from '../QuantityField';
import { useProductTypes } from '../queries';
import { useStockBranch } from '../StockBranch';
import { BundleItemsField } from './BundleItemsField';
import { CategoryField } from './CategoryField';
import { DetailFields } from './DetailFields';
import { ImagesField } from './ImagesField';
import type { ProductForm } from './product-form';
import { TypeField } from './TypeField';

interface ProductFormFieldsProps {
  form: ProductForm;
  branchId: string;
  /** Undefined while the product is being created. */
  product?: Product;
}

export function ProductFormFields({ form, branchId, product }: ProductFormFieldsProps): ReactElement {
  const branch = useStockBranch(branchId);
  const [typeId, unit] = useWatch({ control: form.control, name: ['typeId', 'unit'] });
  const types = useProductTypes().data?.items ?? [];
  const type = types.find(({ id }) => id === typeId) ?? product;
  const sellByWeight = type?.sellByWeight ?? false;
  const hasBundleType = type !== undefined && isBundle(type);
  const allowedTypes = product ? types.filter((other) => isBundle(other) === hasBundleType) : types;

  return (
    <>
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" />
        <ImagesField form={form} />
        <TypeField form={form} types={allowedTypes} />
        <FieldRow>
          <MoneyField form={form} name="price" label="Price" />
          <TextField form={form} name="unit" label="Unit" autoCapitalize="none" />
        </FieldRow>
        {sellByWeight && (
          <NumberField
            form={form}
            name="step"
            label="Sold in steps of"
            unit={unit}
            hint="How much one tap adds to the cart."
          />
        )}
        <TaxRateField form={form} name="taxRate" />
      </Card>
      {hasBundleType && <BundleItemsField form={form} />}
      <Section title="In the shop">
        <Card gap="lg">
          <CategoryField form={form} />
          <ToggleField form={form} name="active" label="Show in the shop" />
        </Card>
      </Section>
      <Section title="Stock">
        <Card gap="lg">
          {!product && !hasBundleType && (
            <QuantityField
              form={form}
              name="stock"
              label="Opening stock"
              hint={`What ${branch.name} has now.`}
              product={{ unit, sellByWeight }}
            />
          )}
          <QuantityField
            form={form}
            name="lowStock"
            label="Low stock at"
            hint="At this level or below, it is listed as low."
            product={{ unit, sellByWeight }}
          />
          <TextField
            form={form}
            name="sku"
            label="SKU"
            hint="Your own code for this product."
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </Card>
      </Section>
      <DetailFields form={form} />
    </>
  );
}
