import { type TeamRole, teamRole } from '@grocer/core/team/api';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@grocer/core/team/roles';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { ChipsField } from '../../ui/form/SelectField';
import type { FieldProps } from '../../ui/form/use-field';

const ROLE_OPTIONS = teamRole.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export function RoleField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): ReactElement {
  const role: TeamRole = useWatch({ control: form.control, name });
  return (
    <ChipsField
      form={form}
      name={name}
      label="Role"
      hint={`${ROLE_DESCRIPTIONS[role]}.`}
      options={ROLE_OPTIONS}
    />
  );
}
