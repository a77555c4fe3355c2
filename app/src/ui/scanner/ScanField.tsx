import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ComponentRef, type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { showFailure } from '../../data/toast';
import { Button } from '../Button';
import { Input } from '../Input';
import { Stack } from '../Stack';
import { useTheme } from '../theme';
import { Viewfinder } from './Viewfinder';

export interface ScanFieldHandle {
  /** Focuses the input for a keyboard-style scanner. Does nothing while the camera is open. */
  focus: () => void;
}

interface ScanFieldProps {
  ref?: Ref<ScanFieldHandle>;
  label?: string;
  /** Called once per scan, even while an earlier call is pending. A rejection is shown as a toast. */
  onScan: (code: string) => unknown;
  /** Keeps the camera open after a scan, for jobs with many items. */
  continuous?: boolean;
  /** A keyboard-style scanner types only into a focused field. */
  autoFocus?: boolean;
}

/** Reads a barcode from the camera, a keyboard-style scanner or the keyboard. */
export function ScanField({
  ref,
  label = 'Scan or type a barcode',
  onScan,
  continuous,
  autoFocus,
}: ScanFieldProps): ReactElement {
  const theme = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  useImperativeHandle(ref, () => ({
    focus() {
      if (!isCameraOpen) inputRef.current?.focus();
    },
  }));

  async function submitCode(code: string): Promise<void> {
    try {
      await onScan(code);
    } catch (error) {
      showFailure(error, () => submitCode(code));
    }
  }

  function submitText(text: string): void {
    inputRef.current?.clear();
    if (text.trim()) void submitCode(text.trim());
  }

  function submitCameraCode(code: string): void {
    if (!continuous) setIsCameraOpen(false);
    void submitCode(code);
  }

  function toggleCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(!isCameraOpen);
  }

  return (
    <Stack gap="sm">
      {/* Uncontrolled, because a scanner types faster than a controlled input re-renders. */}
      <Input
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        submitBehavior="submit"
        enterKeyHint="go"
        maxLength={100}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        leading={<ScanBarcode size={20} color={theme.muted} />}
        trailing={
          <Button
            label={isCameraOpen ? 'Close camera' : 'Scan with camera'}
            kind="plain"
            icon={isCameraOpen ? CameraOff : Camera}
            iconOnly
            onPress={toggleCamera}
          />
        }
      />
      {isCameraOpen && <Viewfinder onScan={submitCameraCode} />}
    </Stack>
  );
}
