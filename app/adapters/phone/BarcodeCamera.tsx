import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import { BARCODE_READ_INTERVAL_MS, type BarcodeCameraProps } from '../../src/ports/barcode-camera';
import { requestPermission } from './permissions';

// Packaging often has a marketing QR code beside its barcode.
const IGNORED_FORMATS: CodeFormat[] = ['qr', 'aztec', 'data-matrix', 'pdf-417'];

export function BarcodeCamera({ onRead, onUnavailable }: BarcodeCameraProps): ReactElement | null {
  const [isGranted, setIsGranted] = useState(false);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    requestPermission('camera').then(
      (granted) => (granted ? setIsGranted(true) : handleUnavailable()),
      () => handleUnavailable(),
    );
  }, []);

  if (!isGranted) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      scanThrottleDelay={BARCODE_READ_INTERVAL_MS}
      onReadCode={({ nativeEvent: { codeFormat, codeStringValue } }) => {
        if (!IGNORED_FORMATS.includes(codeFormat)) onRead(codeStringValue);
      }}
      onError={onUnavailable}
    />
  );
}
