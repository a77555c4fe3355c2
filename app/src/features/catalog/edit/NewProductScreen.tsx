import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { ReactElement } from 'react';
import { useStore } from '../../../data/current-store';
import { showDone } from '../../../data/toast';
import { useGo } from '../../../navigation/use-go';
import { Banner } from '../../../ui/Banner';
import { LeaveGuard } from '../../../ui/form/LeaveGuard';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/use-form';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useCreateProduct, useProductTypes } from '../queries';
import { useStockBranch } from '../StockBranch';
import { getNewProductValues, productFormSchema } from './product-form';
import { ProductFormFields } from './ProductFormFields';

interface NewProductParams {
  barcode?: string;
  branchId?: string;
}

export function NewProductScreen(params: NewProductParams): ReactElement {
  const typesQuery = useProductTypes();
  if (typesQuery.data) return <NewProductForm {...params} types={typesQuery.data.items} />;
  return (
    <Screen title="New product">
      <Loaded query={typesQuery} />
    </Screen>
  );
}

function NewProductForm({
  types,
  barcode,
  ...params
}: NewProductParams & { types: ProductType[] }): ReactElement {
  const go = useGo();
  const { units } = useStore().store;
  const branchId = useStockBranch(params.branchId).id;
  const createProduct = useCreateProduct();
  const form = useForm({
    schema: productFormSchema,
    defaults: getNewProductValues(types[0], barcode, units),
    async onSubmit({ stock, bundleItems, ...fields }) {
      const hasBundleType = types.some((type) => type.id === fields.typeId && isBundle(type));
      await createProduct({ ...fields, branchId, ...(hasBundleType ? { bundleItems } : { stock }) });
      showDone(`${fields.name} added`);
      go.back();
    },
  });

  return (
    <Screen title="New product" footer={<SubmitButton form={form} label="Save" />}>
      {barcode !== undefined && (
        <Banner
          tone="blue"
          title="This barcode is new"
          detail={`${barcode} will be saved with the product.`}
        />
      )}
      <ProductFormFields form={form} branchId={branchId} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
