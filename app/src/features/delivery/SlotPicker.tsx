import type { AvailableSlot } from '@grocer/core/delivery/api';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { FieldError } from '../../ui/form/Field';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet, useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAvailableSlots } from './queries';

/** A tablet shows up to this many days without scrolling: today and a week ahead. */
const MAX_WRAPPED_DAY_COUNT = 8;

interface SlotSelection {
  value: { slotId?: string | undefined; slotDate?: string | undefined } | undefined;
  onChange: (slot: AvailableSlot) => void;
}

interface SlotPickerProps extends SlotSelection {
  branchId: string | undefined;
  error?: string | undefined;
}

export function SlotPicker({ branchId, error, ...selection }: SlotPickerProps): ReactElement {
  const query = useAvailableSlots(branchId);

  return (
    <Stack gap="sm">
      <Loaded query={query} skeleton={<Skeleton rows={3} height={size.target} />}>
        {({ items }) => <SlotsByDay slots={items} {...selection} />}
      </Loaded>
      <FieldError message={error} />
    </Stack>
  );
}

function SlotsByDay({ slots, value, onChange }: SlotSelection & { slots: AvailableSlot[] }): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const [browsedDate, setBrowsedDate] = useState<string>();
  const dates = [...new Set(slots.map(({ date }) => date))];
  const preferredDates = [browsedDate, value?.slotDate, slots.find(({ full }) => !full)?.date];
  const visibleDate = preferredDates.find((date) => date && dates.includes(date)) ?? dates[0];

  if (slots.length === 0) {
    return (
      <Banner icon={CalendarOff} title="No times to book right now" detail="Please check again later." />
    );
  }
  return (
    <>
      <Chips
        scroll={!isTablet || dates.length > MAX_WRAPPED_DAY_COUNT}
        label="Day"
        options={dates.map((date) => ({ value: date, label: format.day(date) }))}
        value={visibleDate}
        onChange={setBrowsedDate}
      />
      <View role="radiogroup" aria-label="Time">
        <RowGroup>
          {slots
            .filter(({ date }) => date === visibleDate)
            .map((slot) => (
              <SlotOption
                key={slot.slotId}
                slot={slot}
                selected={slot.slotId === value?.slotId && slot.date === value.slotDate}
                onPress={() => onChange(slot)}
              />
            ))}
        </RowGroup>
      </View>
    </>
  );
}

interface SlotOptionProps {
  slot: AvailableSlot;
  selected: boolean;
  onPress: () => void;
}

function SlotOption({ slot, selected, onPress }: SlotOptionProps): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={slot.full}
      onPress={onPress}
      style={[styles.option, selected && { backgroundColor: theme.accentTint }]}
    >
      <Stack fill>
        <Text figures bold={selected}>
          {format.timeRange(slot)}
        </Text>
      </Stack>
      {slot.full && <Badge label="Full" />}
      {selected ? <CircleCheck size={22} color={theme.accent} /> : <Circle size={22} color={theme.outline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + space.sm,
    paddingHorizontal: space.lg,
  },
});
