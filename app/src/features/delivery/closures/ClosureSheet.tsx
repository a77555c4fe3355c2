import { deliveryApi } from '@grocer/core/delivery/api';
import { type Closure, closureFields } from '@grocer/core/delivery/closure';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useBranchOptions } from '../../../data/use-branch-options';
import { useFormat } from '../../../data/use-format';
import { ConfirmButton } from '../../../ui/Confirm';
import { DateField, TimeField } from '../../../ui/form/DateTimeField';
import { FieldRow } from '../../../ui/form/FieldRow';
import { FormSheet } from '../../../ui/form/FormSheet';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/use-form';
import { Toggle } from '../../../ui/Toggle';
import { useDeliveryAction } from '../queries';

interface ClosureSheetProps {
  closure: Closure | undefined;
  onClose: () => void;
}

export function ClosureSheet({ closure, onClose }: ClosureSheetProps): ReactElement {
  const today = useFormat().today();
  const { branchOptions, hasSeveralBranches } = useBranchOptions();
  const createClosure = useDeliveryAction(deliveryApi.createClosure);
  const updateClosure = useDeliveryAction(deliveryApi.updateClosure);
  const deleteClosure = useDeliveryAction(deliveryApi.deleteClosure);
  const [isAllDay, setIsAllDay] = useState(!closure?.startTime && !closure?.endTime);

  const form = useForm({
    schema: closureFields,
    defaults: closure ?? {
      reason: '',
      startDate: today,
      startTime: null,
      endDate: today,
      endTime: null,
      branchId: null,
    },
    onSubmit: (fields) =>
      (closure ? updateClosure({ ...fields, closureId: closure.id }) : createClosure(fields)).then(onClose),
  });
  const { control, getValues, setValue } = form;

  // Moves the last day along with the first, so that a one-day closure needs one date.
  const startDate = useWatch({ control, name: 'startDate' });
  useEffect(() => {
    if (startDate > getValues('endDate')) setValue('endDate', startDate);
  }, [startDate, getValues, setValue]);

  function toggleAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    setValue('startTime', null, { shouldDirty: true });
    setValue('endTime', null, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={closure ? 'Closure' : 'New closure'}
      form={form}
      submit={{ label: 'Save closure' }}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label="Reason" placeholder="Bank holiday" />
      {hasSeveralBranches && (
        <SelectField
          form={form}
          name="branchId"
          label="Branch"
          options={[{ value: null, label: 'All branches' }, ...branchOptions]}
        />
      )}
      <Toggle
        label="All day"
        hint={isAllDay ? undefined : "Leave a time empty for the day's start or end."}
        value={isAllDay}
        onChange={toggleAllDay}
      />
      <FieldRow>
        <DateField form={form} name="startDate" label="First day" />
        {!isAllDay && <TimeField form={form} name="startTime" label="Closed from" />}
      </FieldRow>
      <FieldRow>
        <DateField form={form} name="endDate" label="Last day" min={today} />
        {!isAllDay && <TimeField form={form} name="endTime" label="Closed until" />}
      </FieldRow>
      {closure && (
        <ConfirmButton
          label="Delete closure"
          question="Delete this closure?"
          consequence="Its slots can be booked again straight away."
          onPress={() => deleteClosure({ closureId: closure.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
