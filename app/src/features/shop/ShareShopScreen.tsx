import { shopApi } from '@grocer/core/shop/api';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useStore } from '../../data/current-store';
import { usePrint } from '../../data/use-download';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { StoreLogo } from '../stores/StoreLogo';
import { useShareLink } from './use-share-link';

const QR_CODE_SIZE = 232;

export function ShareShopScreen(): ReactElement {
  const { store } = useStore();
  const shareLink = useShareLink();
  const printPoster = usePrint(shopApi.getPoster);

  return (
    <Screen title="Share your shop">
      <Loaded query={useQuery(shopApi.getLink, {})}>
        {({ url, qrCodeSvg }) => (
          <>
            <Card pad="xl" gap="lg" align="center">
              <Row gap="md">
                <StoreLogo store={store} />
                <Text size="title">{store.name}</Text>
              </Row>
              <View accessible role="img" aria-label="QR code for your shop" style={styles.qrCode}>
                <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
              </View>
              <Text muted align="center">
                Put it in your window or by the till. Customers can scan it and fill a cart with no account.
              </Text>
              <Button label="Print a poster" icon={Printer} writes onPress={() => printPoster({})} />
            </Card>
            <RowGroup>
              <Row pad="lg" gap="md">
                <LabelledValue label="Shop link" value={url} />
                <Button label="Share" kind="secondary" icon={Share} onPress={() => shareLink(url)} />
              </Row>
              <Row pad="lg">
                <LabelledValue label="Store code, for typing into the app" value={store.code} />
              </Row>
            </RowGroup>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function LabelledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack fill gap="none">
      <Text size="small" muted>
        {label}
      </Text>
      <Text bold selectable>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: radius.card, overflow: 'hidden' },
});
