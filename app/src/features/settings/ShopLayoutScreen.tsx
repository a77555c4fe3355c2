import { layout } from '@grocer/core/stores/layout';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useStore } from '../../data/current-store';
import { Section } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { HomeSectionsEditor } from './HomeSectionsEditor';
import { useUpdateStore } from './queries';
import { ShopPreview } from './ShopPreview';

const PRODUCT_VIEW_OPTIONS = [
  { value: 'grid', label: 'Grid' },
  { value: 'list', label: 'List' },
];

export function ShopLayoutScreen(): ReactElement {
  const { store } = useStore();
  const updateStore = useUpdateStore();
  const form = useSettingsForm({
    schema: layout,
    saved: store.layout,
    save: (values) => updateStore({ layout: values }),
  });
  const { field: productView } = useController({ control: form.control, name: 'productView' });
  const { field: homeSections } = useController({ control: form.control, name: 'homeSections' });
  const draftLayout = { productView: productView.value, homeSections: homeSections.value };

  return (
    <SettingsScreen
      title="Shop layout"
      form={form}
      preview={<ShopPreview brand={store} layout={draftLayout} />}
    >
      <Section title="Show products as">
        <Chips
          label="Show products as"
          options={PRODUCT_VIEW_OPTIONS}
          value={productView.value}
          onChange={productView.onChange}
        />
      </Section>
      <Section title="Home sections">
        <HomeSectionsEditor sections={homeSections.value} onChange={homeSections.onChange} />
      </Section>
    </SettingsScreen>
  );
}
