import { storeSettings } from '@grocer/core/stores/store';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from '../../data/current-store';
import type { PickedFile } from '../../ports/pick-file';
import { Card } from '../../ui/Card';
import { SettingsScreen } from '../../ui/form/SettingsScreen';
import { TextField } from '../../ui/form/TextField';
import { useSettingsForm } from '../../ui/form/use-settings-form';
import { BrandColorContext } from '../../ui/theme';
import { useUploadImage } from '../images/queries';
import { ColorField } from '../stores/ColorField';
import { LogoField } from '../stores/LogoField';
import { useUpdateStore } from './queries';
import { ShopPreview } from './ShopPreview';

const schema = storeSettings.pick({ name: true, logoUrl: true, primaryColor: true });

export function BrandingScreen(): ReactElement {
  const { store } = useStore();
  const uploadImage = useUploadImage();
  const form = useSettingsForm({ schema, saved: store, save: useUpdateStore() });
  const [name, logoUrl, primaryColor] = useWatch({
    control: form.control,
    name: ['name', 'logoUrl', 'primaryColor'],
  });
  const brand = { name, logoUrl, primaryColor };

  async function changeLogo(file: PickedFile | undefined): Promise<void> {
    const image = file && (await uploadImage({ file: file.upload }));
    form.setValue('logoUrl', image?.url ?? null, { shouldDirty: true });
  }

  return (
    <BrandColorContext value={primaryColor}>
      <SettingsScreen
        title="Branding"
        form={form}
        preview={<ShopPreview brand={brand} layout={{ ...store.layout, homeSections: ['popular'] }} />}
      >
        <Card gap="lg">
          <TextField form={form} name="name" label="Store name" autoCapitalize="words" />
          <LogoField store={brand} onChange={changeLogo} />
          <ColorField form={form} name="primaryColor" label="Colour" />
        </Card>
      </SettingsScreen>
    </BrandColorContext>
  );
}
