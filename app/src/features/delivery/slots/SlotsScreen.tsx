import type { Slot } from '@grocer/core/delivery/slot';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useBranchOptions } from '../../../data/use-branch-options';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Chips';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { useIsTablet } from '../../../ui/theme';
import { useWeeklySlots } from '../queries';
import { BookingRulesSection } from './BookingRulesSection';
import { DaySlots } from './DaySlots';
import { NoSlots } from './NoSlots';
import { SlotSheet } from './SlotSheet';
import { suggestNextSlot } from './suggest-next-slot';
import { MONDAY } from './weekdays';
import { WeekdayList, WeekdayStrip } from './WeekdaySelectors';

export function SlotsScreen(params: { branchId?: string }): ReactElement {
  const isTablet = useIsTablet();
  const { branchOptions, defaultBranchId, hasSeveralBranches } = useBranchOptions();
  const [branchId, setBranchId] = useState(params.branchId ?? defaultBranchId);
  const [weekday, setWeekday] = useState(MONDAY);
  const [isAdding, setIsAdding] = useState(false);
  const query = useWeeklySlots(branchId);
  const hasSlots = Boolean(query.data?.items.length);
  const daySlots = query.data?.items.filter((slot) => slot.weekday === weekday) ?? [];
  const addButton = (
    <Button label="Add a slot" icon={Plus} writes opensSheet onPress={() => setIsAdding(true)} />
  );

  function renderWeek(slots: Slot[]): ReactElement {
    const selector = { slots, value: weekday, onChange: setWeekday };
    const day = <DaySlots branchId={branchId} weekday={weekday} slots={daySlots} />;
    return isTablet ? (
      <Row gap="xl" align="flex-start">
        <Stack fill gap="xl">
          <WeekdayList {...selector} />
          <BookingRulesSection />
        </Stack>
        <Stack fill>
          {day}
          {addButton}
        </Stack>
      </Row>
    ) : (
      <>
        <WeekdayStrip {...selector} />
        {day}
        <BookingRulesSection />
      </>
    );
  }

  return (
    <Screen
      title="Delivery slots"
      width="page"
      toolbar={
        hasSeveralBranches && (
          <Chips scroll label="Branch" options={branchOptions} value={branchId} onChange={setBranchId} />
        )
      }
      footer={hasSlots && !isTablet && addButton}
    >
      <Loaded query={query}>
        {({ items }) =>
          hasSlots ? renderWeek(items) : <NoSlots branchId={branchId} onAddSlot={() => setIsAdding(true)} />
        }
      </Loaded>
      {isAdding && (
        <SlotSheet
          slot={{ ...suggestNextSlot(daySlots), branchId, weekday }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
