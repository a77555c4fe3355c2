import type { Slot } from '@grocer/core/delivery/slot';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { RowGroup, Section } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { themedStyles, useTheme } from '../../../ui/theme';
import { radius, size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { formatWeekday, WEEKDAYS } from './weekdays';

interface WeekdaySelectorProps {
  slots: Slot[];
  value: number;
  onChange: (weekday: number) => void;
}

/** For a phone: the week on one line, with each day's slot count. */
export function WeekdayStrip({ slots, value, onChange }: WeekdaySelectorProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Day" gap="xs" wrap>
      {WEEKDAYS.map((weekday) => {
        const slotCount = slots.filter((slot) => slot.weekday === weekday).length;
        const isSelected = weekday === value;
        const color = isSelected ? theme.onPrimary : undefined;
        return (
          <Touchable
            key={weekday}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(weekday)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text size="small" bold color={color}>
              {formatWeekday(weekday, 'ddd')}
            </Text>
            <Text size="caption" muted align="center" color={color}>
              {slotCount > 0 ? plural(slotCount, 'slot') : 'None'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** For a tablet: a row for each day, with a summary of its slots. */
export function WeekdayList({ slots, value, onChange }: WeekdaySelectorProps): ReactElement {
  return (
    <Section title="Every week">
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday)}
            subtitle={summarizeSlots(slots.filter((slot) => slot.weekday === weekday))}
            selected={weekday === value}
            onPress={() => onChange(weekday)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function summarizeSlots(daySlots: Slot[]): string {
  if (daySlots.length === 0) return 'No deliveries';
  const totalCapacity = daySlots.reduce((total, { capacity }) => total + capacity, 0);
  return `${plural(daySlots.length, 'slot')}, up to ${plural(totalCapacity, 'order')}`;
}

const useStyles = themedStyles((theme) => ({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.largeTarget,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  selectedDay: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
