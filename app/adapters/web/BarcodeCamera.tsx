import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { BARCODE_READ_INTERVAL_MS, type BarcodeCameraProps } from '../../src/ports/barcode-camera';

export function BarcodeCamera({ onRead, onUnavailable }: BarcodeCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleRead = useEffectEvent(onRead);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!videoRef.current) return undefined;
    const controller = new AbortController();
    readBarcodes(videoRef.current, (code) => handleRead(code), controller.signal).catch(() => {
      if (!controller.signal.aborted) handleUnavailable();
    });
    return () => controller.abort();
  }, []);

  return (
    <video ref={videoRef} muted playsInline style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}

async function readBarcodes(
  video: HTMLVideoElement,
  onRead: (code: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280 },
  });
  try {
    video.srcObject = stream;
    await video.play();
    const { barcodeDetector } = await import('./barcode-detector');
    while (!signal.aborted) {
      const [barcode] = await barcodeDetector.detect(video);
      if (barcode && !signal.aborted) onRead(barcode.rawValue);
      await new Promise((resolve) => setTimeout(resolve, BARCODE_READ_INTERVAL_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
