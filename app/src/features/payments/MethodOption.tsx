import type { Money } from '@grocer/core/money';
import type { PaymentMethod } from '@grocer/core/payments/api';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TopUpButton } from '../cards/TopUpButton';
import { METHOD_ICONS } from '../payment-methods/method-icons';
import { useIsCardAccepted } from '../payment-methods/queries';
import { useWallet } from '../wallet/queries';

const SUBTITLES = {
  card: 'Pay online after ordering',
  cod: 'Pay when you get your order',
  custom: undefined,
};

interface MethodOptionProps {
  method: PaymentMethod;
  total: Money;
  selected: boolean;
  onSelect: () => void;
}

export function MethodOption(props: MethodOptionProps): ReactElement {
  const { kind, instructions } = props.method;
  if (kind === 'wallet') return <WalletOption {...props} />;
  return (
    <RadioRow {...props} subtitle={SUBTITLES[kind]}>
      {instructions !== '' && (
        <Text size="small" selectable>
          {instructions}
        </Text>
      )}
    </RadioRow>
  );
}

function WalletOption(props: MethodOptionProps): ReactElement {
  const format = useFormat();
  const wallet = useWallet().data;
  const isCardAccepted = useIsCardAccepted();
  const shortfall = wallet ? props.total - wallet.balance : 0;
  return (
    <RadioRow {...props} subtitle={wallet && `Balance ${format.money(wallet.balance)}`}>
      {shortfall > 0 && (
        <Banner
          title={`${format.money(shortfall)} short`}
          detail={isCardAccepted ? undefined : 'Top up at the shop, or pay another way.'}
          action={isCardAccepted && <TopUpButton kind="secondary" suggestedAmount={shortfall} />}
        />
      )}
    </RadioRow>
  );
}

interface RadioRowProps extends MethodOptionProps {
  subtitle: string | undefined;
  /** Rendered only while the method is selected. */
  children: ReactNode;
}

function RadioRow({ method, subtitle, selected, onSelect, children }: RadioRowProps): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <Touchable role="radio" aria-checked={selected} onPress={onSelect}>
        <ListRow
          title={method.label}
          subtitle={subtitle}
          leading={<IconTile icon={METHOD_ICONS[method.kind]} />}
          trailing={selected ? <CircleCheck color={theme.accent} /> : <Circle color={theme.outline} />}
        />
      </Touchable>
      {selected && children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
