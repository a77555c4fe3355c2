import { deliveryApi } from '@grocer/core/delivery/api';
import { type BookingRules, bookingRules } from '@grocer/core/delivery/slot';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { useBranchOptions } from '../../../data/use-branch-options';
import { RowGroup, Section } from '../../../ui/Card';
import { FormSheet } from '../../../ui/form/FormSheet';
import { SelectField } from '../../../ui/form/SelectField';
import { useForm } from '../../../ui/form/use-form';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Skeleton } from '../../../ui/Skeleton';
import { useBookingRules, useDeliveryAction } from '../queries';

const CUT_OFF_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180, 240, 360, 720, 1440, 2880];
const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7, 10, 14, 21, 28];

export function BookingRulesSection(): ReactElement {
  const { hasSeveralBranches } = useBranchOptions();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={hasSeveralBranches ? 'Booking, at every branch' : 'Booking'}>
      <Loaded query={useBookingRules()} skeleton={<Skeleton rows={1} />}>
        {(rules) => (
          <>
            <RowGroup>
              <ListRow
                title="Cut-off"
                subtitle={formatCutOff(rules.cutOffMinutes)}
                opensSheet
                onPress={() => setIsEditing(true)}
              />
              <ListRow
                title="How far ahead"
                subtitle={formatDaysAhead(rules.bookingDaysAhead)}
                opensSheet
                onPress={() => setIsEditing(true)}
              />
            </RowGroup>
            {isEditing && <BookingRulesSheet rules={rules} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}

function BookingRulesSheet({ rules, onClose }: { rules: BookingRules; onClose: () => void }): ReactElement {
  const setBookingRules = useDeliveryAction(deliveryApi.setBookingRules);
  const form = useForm({
    schema: bookingRules,
    defaults: rules,
    onSubmit: (values) => setBookingRules(values).then(onClose),
  });
  return (
    <FormSheet title="Booking" form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <SelectField
        form={form}
        name="cutOffMinutes"
        label="Cut-off"
        hint="The last moment to order. Leave yourself time to pick and pack."
        options={CUT_OFF_MINUTES.map((value) => ({ value, label: formatCutOff(value) }))}
      />
      <SelectField
        form={form}
        name="bookingDaysAhead"
        label="How far ahead"
        options={DAYS_AHEAD.map((value) => ({ value, label: formatDaysAhead(value) }))}
      />
    </FormSheet>
  );
}

function formatCutOff(minutes: number): string {
  if (minutes === 0) return 'When a slot starts';
  const duration = minutes % 60 === 0 ? plural(minutes / 60, 'hour') : plural(minutes, 'minute');
  return `${duration} before a slot starts`;
}

function formatDaysAhead(dayCount: number): string {
  return dayCount === 0 ? 'Same day only' : `Up to ${plural(dayCount, 'day')} ahead`;
}
