import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/Card';
import { MoneyField, NumberField } from '../../../ui/form/NumberField';
import { TextField } from '../../../ui/form/TextField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { Row, Stack } from '../../../ui/Stack';
import { TaxRateField } from '../../billing/TaxRateField';
import { useProductTypes } from '../queries';
import { BundleItemsField } from './BundleItemsField';
import { CategoryField } from './CategoryField';
import { DetailFields } from './DetailFields';
import { ImagesField } from './ImagesField';
import type { ProductForm } from './product-form';
import { StockFields } from './StockFields';
import { TypeField } from './TypeField';

interface ProductFormFieldsProps {
  form: ProductForm;
  branchId: string;
  /** Undefined while the product is being created. */
  product?: Product;
}

export function ProductFormFields({ form, branchId, product }: ProductFormFieldsProps): ReactElement {
  const [typeId, unit] = useWatch({ control: form.control, name: ['typeId', 'unit'] });
  const types = useProductTypes().data?.items ?? [];
  const type = types.find(({ id }) => id === typeId) ?? product;
  const hasBundleType = type !== undefined && isBundle(type);
  const allowedTypes = product ? types.filter((other) => isBundle(other) === hasBundleType) : types;

  return (
    <>
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" />
        <ImagesField form={form} />
        <TypeField form={form} types={allowedTypes} />
        <CategoryField form={form} />
        <TextField
          form={form}
          name="sku"
          label="SKU"
          hint="Your own code for this product."
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
        <ToggleField form={form} name="active" label="Show in the shop" />
      </Card>
      {hasBundleType && <BundleItemsField form={form} />}
      <Section title="Price">
        <Card gap="lg">
          <Row gap="md" align="flex-start">
            <Stack fill>
              <MoneyField form={form} name="price" label="Price" />
            </Stack>
            <Stack fill>
              <TextField form={form} name="unit" label="Unit" autoCapitalize="none" />
            </Stack>
          </Row>
          {type?.sellByWeight && (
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
      </Section>
      <StockFields
        form={form}
        branchId={branchId}
        product={product}
        hasBundleType={hasBundleType}
        unit={type?.sellByWeight ? unit : undefined}
      />
      <DetailFields form={form} />
    </>
  );
}
