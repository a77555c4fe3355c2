import { storesApi } from '@grocer/core/stores/api';
import { DEFAULT_COLOR } from '@grocer/core/stores/layout';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../data/current-store';
import { showNotice } from '../../data/toast';
import type { PickedFile } from '../../ports/pick-file';
import { Card, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import { SelectField } from '../../ui/form/SelectField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { BrandColorContext } from '../../ui/theme';
import { AddressField } from '../addresses/AddressField';
import { ColorField } from './ColorField';
import { LogoField } from './LogoField';
import { useCreateStore, useSaveLogo } from './queries';
import { CURRENCY_OPTIONS, getDeviceRegion, getRegionalDefaults, getTimeZoneOptions } from './region';

export function CreateStoreScreen(): ReactElement {
  if (useAccount().account.canCreateStore) return <CreateStoreForm />;
  return (
    <Screen title="Create store">
      <EmptyState
        icon={Store}
        title="New stores are by invitation"
        detail="Ask whoever runs this service to allow your email address."
      />
    </Screen>
  );
}

function CreateStoreForm(): ReactElement {
  const { openStore } = useAccount();
  const createStore = useCreateStore();
  const saveLogo = useSaveLogo();
  const [region] = useState(getDeviceRegion);
  const [logo, setLogo] = useState<PickedFile>();
  const form = useForm({
    schema: storesApi.create.input,
    defaults: {
      ...region,
      name: '',
      primaryColor: DEFAULT_COLOR,
      branch: { name: 'Main shop', address: '' },
    },
    async onSubmit(values) {
      const store = await createStore({ ...values, ...getRegionalDefaults(values.timeZone) });
      // The store now exists, so a failed upload must not leave the form open to create a second one.
      if (logo) await saveLogo(store.id, logo).catch(showLogoFailure);
      await openStore(store.id);
    },
  });
  const [name, primaryColor = DEFAULT_COLOR] = useWatch({
    control: form.control,
    name: ['name', 'primaryColor'],
  });

  return (
    <BrandColorContext value={primaryColor}>
      <Screen title="Create store" footer={<SubmitButton form={form} label="Create store" />}>
        <Card gap="lg">
          <TextField form={form} name="name" label="Store name" autoCapitalize="words" />
          <SelectField
            form={form}
            name="currency"
            label="Currency"
            hint="This can't be changed later."
            options={CURRENCY_OPTIONS}
          />
          <SelectField
            form={form}
            name="timeZone"
            label="Time zone"
            options={getTimeZoneOptions(region.timeZone)}
          />
        </Card>
        <Section title="Your first branch">
          <Card gap="lg">
            <TextField form={form} name="branch.name" label="Branch name" autoCapitalize="words" />
            <AddressField
              form={form}
              name="branch.address"
              label="Address"
              hint="Deliveries start from here."
            />
          </Card>
        </Section>
        <Section title="How it looks">
          <Card gap="lg">
            <LogoField
              store={{ name, primaryColor, logoUrl: null }}
              localUri={logo?.uri}
              onChange={setLogo}
            />
            <ColorField form={form} name="primaryColor" label="Colour" />
          </Card>
        </Section>
        <LeaveGuard form={form} />
      </Screen>
    </BrandColorContext>
  );
}

function showLogoFailure(): void {
  showNotice("Your store is ready, but the logo didn't upload. Add it under More, Branding.");
}
