import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

export function StoreCodeCard(): ReactElement {
  const go = useGo();
  const { code } = useStore().store;
  return (
    <Card gap="xs" align="center">
      <Text size="small" bold>
        Your store code
      </Text>
      <Text size="display" selectable color={useTheme().accent} style={styles.code}>
        {code}
      </Text>
      <Text size="small" muted align="center">
        Customers choose "Shop at a store" and enter it.
      </Text>
      <Button label="Get a link or QR code" kind="plain" onPress={() => go.to('ShareShop')} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.xs } });
