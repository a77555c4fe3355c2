import type { Stop } from '@grocer/core/riders/api';
import { plural } from '@grocer/core/words';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card, Divider } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { AgeCheckBadge } from '../doorstep/DoorstepBadges';
import { ProblemButtons } from '../doorstep/ProblemButtons';
import { CallButton } from '../orders/CallButton';
import { PaymentDue } from '../orders/PaymentDue';
import { PickingBadge } from '../picking/PickingBadge';
import { ArrivalBadge } from '../tracking/ArrivalBadge';
import { NavigateButton } from './NavigateButton';

/** Everything that a rider needs to reach one door. */
export function StopCard({
  stop: { order, expectedAt },
  title,
}: {
  stop: Stop;
  title: string;
}): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const noteColor = useTheme().tones.blue.ink;
  const { lat, lng, phone, doorNote } = order;
  const itemCount = order.items.filter(({ suppliedQty }) => suppliedQty > 0).length;

  return (
    <Card role="region" aria-label={title}>
      <Row justify="space-between" wrap>
        <Text bold muted>
          {title} · #{order.number}
        </Text>
        <ArrivalBadge order={order} expectedAt={expectedAt} />
      </Row>
      <Stack gap="xs">
        <Text size="display">{order.address}</Text>
        <Text bold>{order.contactName}</Text>
        <Text muted>
          {format.slot(order)} · {plural(itemCount, 'item')}
        </Text>
        <Row wrap gap="xs">
          <PickingBadge order={order} />
          <AgeCheckBadge order={order} />
        </Row>
      </Stack>
      {doorNote ? (
        <Row pad="md" gap="md" style={styles.doorNote}>
          <DoorOpen size={24} color={noteColor} />
          <Text bold color={noteColor}>
            {doorNote}
          </Text>
        </Row>
      ) : null}
      <ButtonRow>
        {lat !== null && lng !== null && <NavigateButton destination={{ lat, lng }} />}
        {phone !== null && <CallButton phone={phone} large />}
      </ButtonRow>
      <Divider />
      <PaymentDue order={order} />
      <ProblemButtons key={order.id} order={order} large />
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  doorNote: { borderRadius: radius.control, backgroundColor: theme.tones.blue.tint },
}));
