import { getRequiredProof, PIN_LENGTH } from '@grocer/core/orders/handover';
import { isStaff } from '@grocer/core/team/roles';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { useMemberStore, useStore } from '../../../data/current-store';
import { usePorts } from '../../../ports/ports';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/form/Field';
import { TextField } from '../../../ui/form/TextField';
import { useField } from '../../../ui/form/use-field';
import { Row, Stack } from '../../../ui/Stack';
import { radius, size, space, textSizes } from '../../../ui/tokens';
import { useUploadProofPhoto } from '../../doorstep/queries';
import type { HandoverFieldProps } from './handover-form';

const STAFF_HINT = 'You can leave this out. The timeline will say so.';

export function ProofField({ form, order }: HandoverFieldProps): ReactElement | null {
  const store = useMemberStore();
  const { role } = useStore();
  switch (getRequiredProof(order, store)) {
    case 'none':
      return null;
    case 'photo':
      return (
        <PhotoField
          form={form}
          order={order}
          hint={isStaff(role) ? STAFF_HINT : 'Show the bags and the door, with no people.'}
        />
      );
    case 'pin':
      return (
        <TextField
          form={form}
          name="pin"
          label="Customer's PIN"
          hint={isStaff(role) ? STAFF_HINT : "It's on their order. If they can't find it, call the shop."}
          inputMode="numeric"
          autoComplete="off"
          maxLength={PIN_LENGTH}
          // Enter must not submit, because the cash below has not been entered yet.
          onSubmitEditing={undefined}
          style={styles.pin}
        />
      );
  }
}

function PhotoField({ form, order, hint }: HandoverFieldProps & { hint: string }): ReactElement {
  const { takePhoto } = usePorts();
  const uploadPhoto = useUploadProofPhoto();
  const { onChange, error } = useField(form, 'photo');
  const uri = useWatch({ control: form.control, name: 'photo' });

  async function takeAndUploadPhoto(): Promise<void> {
    const photo = await takePhoto();
    if (!photo) return;
    await uploadPhoto({ orderId: order.id, file: photo.upload });
    onChange(photo.uri);
  }

  return (
    <Field label="Photo of the delivery" hint={hint} error={error}>
      <Row>
        {uri !== undefined && (
          <Image source={{ uri }} accessible aria-label="Saved photo" style={styles.thumbnail} />
        )}
        <Stack fill>
          <Button
            label={uri ? 'Retake photo' : 'Take photo'}
            kind={uri ? 'secondary' : 'soft'}
            icon={Camera}
            large
            writes
            onPress={takeAndUploadPhoto}
          />
        </Stack>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pin: {
    minHeight: size.largeTarget,
    fontSize: textSizes.display.fontSize,
    letterSpacing: space.md,
    textAlign: 'center',
  },
  thumbnail: { width: size.largeTarget, height: size.largeTarget, borderRadius: radius.control },
});
