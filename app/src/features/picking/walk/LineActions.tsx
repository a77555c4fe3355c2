import { pickingApi } from '@grocer/core/picking/api';
import { canSubstitute } from '@grocer/core/picking/substitutes';
import type { WalkLine } from '@grocer/core/picking/walk';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { usePickingAction } from '../queries';
import type { OpenSheet } from './sheet-types';

interface LineActionsProps {
  line: WalkLine;
  onOpenSheet: (sheet: OpenSheet) => void;
  /** Moves on to the next line. */
  onDone: () => void;
}

export function LineActions(props: LineActionsProps): ReactElement {
  return props.line.item.pickedQty === null ? <PickActions {...props} /> : <CorrectionActions {...props} />;
}

function PickActions({ line: { order, item }, onOpenSheet, onDone }: LineActionsProps): ReactElement {
  const pickItem = usePickingAction(pickingApi.pick);
  const itemId = item.id;
  return (
    <>
      <Button
        large
        label="Short or missing"
        kind="secondary"
        writes
        opensSheet
        onPress={() => onOpenSheet({ name: 'shortage', itemId })}
      />
      {item.sellByWeight ? (
        <Button
          large
          label="Enter weight"
          icon={Scale}
          writes
          opensSheet
          onPress={() => onOpenSheet({ name: 'weight', itemId })}
        />
      ) : (
        <Button
          large
          label={item.qty === 1 ? 'Picked' : `Picked all ${item.qty}`}
          icon={Check}
          writes
          onPress={() => pickItem({ orderId: order.id, itemId, qty: item.qty }).then(onDone)}
        />
      )}
    </>
  );
}

function CorrectionActions({ line, onOpenSheet, onDone }: LineActionsProps): ReactElement {
  const undoPick = usePickingAction(pickingApi.undoPick);
  const removeSubstitute = usePickingAction(pickingApi.removeSubstitute);
  const { order, item, substitute } = line;
  return (
    <>
      {canSubstitute(line) && item.isShort && (
        <Button
          large
          label="Add a substitute"
          kind="secondary"
          writes
          opensSheet
          onPress={() => onOpenSheet({ name: 'substitute', itemId: item.id })}
        />
      )}
      {substitute && substitute.suppliedQty > 0 ? (
        <Button
          large
          label="Remove substitute"
          kind="secondary"
          writes
          onPress={() => removeSubstitute({ orderId: order.id, substituteId: substitute.id })}
        />
      ) : (
        <Button
          large
          label="Undo pick"
          kind="secondary"
          writes
          onPress={() => undoPick({ orderId: order.id, itemId: item.id })}
        />
      )}
      <Button large label="Carry on" onPress={onDone} />
    </>
  );
}
