import { type ReactElement, useState } from 'react';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Chips';
import { Field } from '../../../ui/form/Field';
import { useField } from '../../../ui/form/use-field';
import { Stack } from '../../../ui/Stack';
import { RefuseItemsSheet } from '../../doorstep/RefuseItemsSheet';
import type { HandoverFieldProps } from './handover-form';

export function AgeCheckField({ form, order }: HandoverFieldProps): ReactElement {
  const { value, onChange, error } = useField(form, 'ageCheck');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: 'passed', label: `${order.minimumAge} or over` },
    { value: 'withheld', label: 'Too young, or no ID' },
  ];

  return (
    <Field label="Check their age" error={error}>
      <Stack gap="sm">
        <Chips large label="Age check" options={options} value={value} onChange={onChange} />
        {value === 'withheld' && (
          <Button
            label="Take back restricted items"
            kind="soft"
            large
            writes
            opensSheet
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Stack>
      {isSheetOpen && <RefuseItemsSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
