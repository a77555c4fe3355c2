import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../ui/Confirm';
import { useEndRun } from './queries';

export function EndRunButton({ stopCount }: { stopCount: number }): ReactElement {
  const endRun = useEndRun();
  return (
    <ConfirmButton
      label="End run"
      kind="secondary"
      large
      question="End this run?"
      consequence={`Your location stops being shared. You still have ${plural(stopCount, 'order')} to deliver, and can start again at any time.`}
      onPress={() => endRun({})}
    />
  );
}
