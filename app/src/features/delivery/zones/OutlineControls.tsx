import { MAX_EDITABLE_VERTICES } from '@grocer/core/delivery/outline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/form/Field';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { OutlineEditor } from './use-outline-editor';

interface OutlineControlsProps {
  editor: OutlineEditor;
  error: string | undefined;
}

export function OutlineControls({ editor, error }: OutlineControlsProps): ReactElement {
  const { vertices, undoChange, removeSelectedVertex, clearOutline } = editor;
  const isBlank = vertices?.length === 0 && !undoChange;

  return (
    <Stack gap="sm">
      <FieldError message={error} />
      <Text size="small" muted>
        {getInstruction(vertices?.length)}
      </Text>
      {!isBlank && (
        <Row wrap>
          <Button
            label="Undo"
            kind="secondary"
            icon={Undo2}
            disabled={!undoChange}
            onPress={() => undoChange?.()}
          />
          {removeSelectedVertex ? (
            <Button label="Remove corner" kind="danger" onPress={removeSelectedVertex} />
          ) : (
            <Button
              label="Start again"
              kind="secondary"
              disabled={vertices?.length === 0}
              onPress={clearOutline}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

function getInstruction(vertexCount: number | undefined): string {
  if (vertexCount === undefined)
    return 'This outline is too detailed to reshape by hand. Import it again, or start again to draw a new one.';
  if (vertexCount === 0) return 'Or draw your own area: tap the map at each of its corners.';
  if (vertexCount < 3) return 'Tap the map at each corner of the area, going round its edge in order.';
  if (vertexCount >= MAX_EDITABLE_VERTICES)
    return `A drawn zone can have up to ${MAX_EDITABLE_VERTICES} corners. Remove one to add another.`;
  return 'Tap the map to add a corner. Drag a corner to move it, or tap it to remove it.';
}
