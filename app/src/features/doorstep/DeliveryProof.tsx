import { PROOF_PHOTO_RETENTION_DAYS } from '@grocer/core/doorstep/api';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Card, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useProof, useProofPhoto } from './queries';

const PHOTO_HEIGHT = 280;

/** The order's PIN or its proof photo, if it has one that the user may see. */
export function DeliveryProof({ orderId }: { orderId: string }): ReactElement | null {
  const proof = useProof(orderId).data;
  if (proof?.pin) return <PinCard pin={proof.pin} />;
  if (proof?.photoTakenAt) return <PhotoSection orderId={orderId} takenAt={proof.photoTakenAt} />;
  return null;
}

function PinCard({ pin }: { pin: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card pad="none">
      <ListRow
        title="Your delivery PIN"
        subtitle="Tell the rider when you have your order."
        leading={<IconTile icon={KeyRound} />}
        trailing={
          <Text size="display" figures style={styles.pin}>
            {pin}
          </Text>
        }
      />
    </Card>
  );
}

function PhotoSection({ orderId, takenAt }: { orderId: string; takenAt: string }): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Section title="Delivery photo">
      <Card pad="md">
        <Loaded
          query={useProofPhoto(orderId, takenAt)}
          skeleton={<Skeleton rows={1} height={PHOTO_HEIGHT} />}
        >
          {(uri) => (
            <Image
              source={{ uri }}
              accessible
              aria-label="The delivered order"
              resizeMode="contain"
              style={styles.photo}
            />
          )}
        </Loaded>
        <Text size="small" muted>
          {format.moment(takenAt)} · Kept for {PROOF_PHOTO_RETENTION_DAYS} days
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  pin: { letterSpacing: space.xs },
  photo: { height: PHOTO_HEIGHT, borderRadius: radius.control, backgroundColor: theme.sunken },
}));
