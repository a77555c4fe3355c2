import { type DispatchRider, MAX_LOAD_LIMIT, type Shift } from '@grocer/core/dispatch/api';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import { type ReactElement, useState } from 'react';
import { useConnection } from '../../data/connection';
import { showFailure } from '../../data/toast';
import { useBranchOptions } from '../../data/use-branch-options';
import { useFormat } from '../../data/use-format';
import { Chips } from '../../ui/Chips';
import { Row, Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { useTask } from '../../ui/use-task';
import { useEndShift, useStartShift } from './queries';

interface ShiftRowProps {
  rider: DispatchRider;
  defaultBranchId: string | undefined;
}

export function ShiftRow({
  rider: { riderId, name, role, shift },
  defaultBranchId,
}: ShiftRowProps): ReactElement {
  const format = useFormat();
  const { online } = useConnection();
  const startShift = useStartShift();
  const endShift = useEndShift();
  const [setOnShift, isSaving] = useTask((isOnShift: boolean) =>
    isOnShift ? startShift({ riderId, branchId: defaultBranchId }) : endShift({ riderId }),
  );

  return (
    <Stack pad="md" gap="sm">
      <Toggle
        label={name}
        hint={shift ? `Started: ${format.moment(shift.startedAt)}` : ROLE_LABELS[role]}
        value={shift !== null}
        disabled={!online || isSaving}
        onChange={setOnShift}
      />
      {shift && <ShiftSettings riderId={riderId} name={name} savedShift={shift} />}
    </Stack>
  );
}

function ShiftSettings({
  riderId,
  name,
  savedShift,
}: {
  riderId: string;
  name: string;
  savedShift: Shift;
}): ReactElement {
  const { branchOptions, hasSeveralBranches } = useBranchOptions();
  const startShift = useStartShift();
  // Updated optimistically, so that quick taps on the stepper accumulate.
  const [shift, setShift] = useState(savedShift);

  function updateShift(change: Partial<Shift>): void {
    const { branchId, loadLimit } = { ...shift, ...change };
    setShift({ ...shift, ...change });
    startShift({ riderId, branchId, loadLimit }).catch((error: unknown) => {
      setShift(savedShift);
      showFailure(error);
    });
  }

  return (
    <>
      <Row justify="space-between">
        <Text size="small" muted>
          Most orders on one run
        </Text>
        <Stepper
          label={`orders for ${name}`}
          value={shift.loadLimit}
          min={1}
          max={MAX_LOAD_LIMIT}
          onChange={(loadLimit) => updateShift({ loadLimit })}
        />
      </Row>
      {hasSeveralBranches && (
        <Chips
          label={`Branch of ${name}`}
          options={branchOptions}
          value={shift.branchId}
          onChange={(branchId) => updateShift({ branchId })}
        />
      )}
    </>
  );
}
