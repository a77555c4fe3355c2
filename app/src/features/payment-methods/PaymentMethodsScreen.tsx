import { CARD_UNAVAILABLE_MESSAGE } from '@grocer/core/cards/charge';
import type { PaymentMethod } from '@grocer/core/payments/api';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { CardSection } from './CardSection';
import { CustomMethodSheet } from './CustomMethodSheet';
import { MethodRow } from './MethodRow';
import { usePaymentMethods } from './queries';

export function PaymentMethodsScreen(): ReactElement {
  const query = usePaymentMethods();
  const [sheet, setSheet] = useState<{ method?: PaymentMethod }>();
  return (
    <Screen
      title="Payment methods"
      addButton={<Button label="Add a method" icon={Plus} writes opensSheet onPress={() => setSheet({})} />}
    >
      <Loaded query={query}>
        {({ items }) => <MethodSections methods={items} onEdit={(method) => setSheet({ method })} />}
      </Loaded>
      {sheet && <CustomMethodSheet method={sheet.method} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

interface MethodSectionsProps {
  methods: PaymentMethod[];
  onEdit: (method: PaymentMethod) => void;
}

function MethodSections({ methods, onEdit }: MethodSectionsProps): ReactElement {
  const cardMethod = methods.find((method) => method.kind === 'card');
  const builtInMethods = methods.filter((method) => method.kind === 'cod' || method.kind === 'wallet');
  const customMethods = methods.filter((method) => method.kind === 'custom');
  return (
    <>
      {methods.every((method) => !method.enabled) && (
        <Banner tone="red" title="Customers can't order" detail="Switch on at least one way to pay." />
      )}
      {methods.some((method) => method.enabled && !method.available) && (
        <Banner
          title={CARD_UNAVAILABLE_MESSAGE}
          detail="Card is hidden at checkout, and comes back by itself. If it doesn't, test the connection in Stripe account."
        />
      )}
      {cardMethod && <CardSection method={cardMethod} />}
      <Section title="Built in">
        <RowGroup>
          {builtInMethods.map((method) => (
            <MethodRow key={method.id} method={method} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Your own methods">
        <RowGroup>
          {customMethods.map((method) => (
            <MethodRow key={method.id} method={method}>
              <Button
                label={`Edit ${method.label}`}
                kind="secondary"
                icon={Pencil}
                iconOnly
                writes
                opensSheet
                onPress={() => onEdit(method)}
              />
            </MethodRow>
          ))}
          {customMethods.length === 0 && (
            <EmptyState
              icon={HandCoins}
              title="Take payment another way"
              detail="Add a bank transfer, vouchers or a card machine. You mark those orders paid yourself."
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
