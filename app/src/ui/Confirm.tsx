import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  question: string;
  /** What will happen, in a sentence. */
  consequence: string;
}

interface ConfirmSheetProps extends Question, Pick<ButtonProps, 'label' | 'onPress' | 'writes'> {
  closeLabel?: string;
  onClose: () => void;
}

export function ConfirmSheet({
  question,
  consequence,
  onPress,
  closeLabel = 'Go back',
  onClose,
  ...button
}: ConfirmSheetProps): ReactElement {
  async function confirm(): Promise<void> {
    await onPress();
    onClose();
  }
  return (
    <Sheet
      title={question}
      onClose={onClose}
      footer={
        <>
          <Button {...button} kind="danger" onPress={confirm} />
          <Button label={closeLabel} kind="secondary" onPress={onClose} />
        </>
      }
    >
      <Text muted>{consequence}</Text>
    </Sheet>
  );
}

/** A button for something that destroys: it asks first. */
export function ConfirmButton({
  question,
  consequence,
  onPress,
  ...button
}: Question & ButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" writes {...button} opensSheet onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          question={question}
          consequence={consequence}
          label={button.label}
          writes={button.writes ?? true}
          onPress={onPress}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
