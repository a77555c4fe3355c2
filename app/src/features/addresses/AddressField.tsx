import { MAX_ADDRESS_LENGTH, MIN_SEARCH_LENGTH } from '@grocer/core/addresses/api';
import type { Place } from '@grocer/core/addresses/point';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import type { FieldProps } from '../../ui/form/use-field';
import { Input } from '../../ui/Input';
import { SplitRow } from '../../ui/SplitRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { PinSheet } from './PinSheet';
import { PlaceSuggestions } from './PlaceSuggestions';
import { usePlaceField } from './use-place-field';

/** `name` is the path of an `address` value. The field also sets the `lat` and `lng` beside it. */
export function AddressField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const theme = useTheme();
  const { inputRef, address, point, lastPoint, error, setAddress, setPlace } = usePlaceField(form, name);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const searchText = address.trim();

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setPlace(place);
  }

  return (
    <Stack gap="sm">
      <Field label={label} hint={hint} error={error}>
        <Input
          ref={inputRef}
          aria-label={label}
          placeholder="House number and street"
          invalid={Boolean(error)}
          value={address}
          onChangeText={setAddress}
          maxLength={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
          autoCorrect={false}
          leading={<MapPin size={20} color={theme.muted} />}
        />
      </Field>
      {!point && searchText.length >= MIN_SEARCH_LENGTH && (
        <PlaceSuggestions text={searchText} onSelect={selectPlace} />
      )}
      {point ? (
        <Row>
          <MapPinCheck size={20} color={theme.tones.green.ink} />
          <SplitRow
            fill
            trailing={
              <Button label="Move the pin" kind="plain" opensSheet onPress={() => setIsPinSheetOpen(true)} />
            }
          >
            <Text size="small" muted>
              Pinned on the map
            </Text>
          </SplitRow>
        </Row>
      ) : (
        <Button
          label="Drop a pin"
          kind="secondary"
          icon={MapPin}
          opensSheet
          onPress={() => setIsPinSheetOpen(true)}
        />
      )}
      {isPinSheetOpen && (
        <PinSheet
          initialPoint={lastPoint}
          onConfirm={(pin) => setPlace({ ...pin, address })}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </Stack>
  );
}
