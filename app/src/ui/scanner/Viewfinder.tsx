import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { usePorts } from '../../ports/ports';
import { Banner } from '../Banner';
import { radius, space } from '../tokens';

/** How long a barcode must be out of view before it counts as another item. */
const REPEAT_DELAY_MS = 1200;
const VIEWFINDER_HEIGHT = 200;

export function Viewfinder({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const { BarcodeCamera, clock } = usePorts();
  const isScreenFocused = useIsFocused();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const lastReadTimes = useRef(new Map<string, number>());

  function handleRead(code: string): void {
    const now = clock.now().getTime();
    const isRepeat = now - (lastReadTimes.current.get(code) ?? 0) < REPEAT_DELAY_MS;
    lastReadTimes.current.set(code, now);
    if (isRepeat) return;
    Vibration.vibrate(50);
    onScan(code);
  }

  if (isUnavailable) {
    return (
      <Banner
        icon={CameraOff}
        title="We can't use the camera"
        detail="Allow camera access in your settings, or type the number under the barcode."
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Camera view. Hold a barcode in front of it."
      style={styles.viewfinder}
    >
      {isScreenFocused && <BarcodeCamera onRead={handleRead} onUnavailable={() => setIsUnavailable(true)} />}
      <View style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: VIEWFINDER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: '#000000',
  },
  frame: {
    position: 'absolute',
    top: space.xxl,
    alignSelf: 'center',
    width: 260,
    height: VIEWFINDER_HEIGHT - 2 * space.xxl,
    // Dims the picture outside the frame.
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.4)',
    borderWidth: 2,
    borderColor: '#ffffff',
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
