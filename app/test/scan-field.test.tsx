import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native/pure';
import { ConnectionProvider } from '../src/data/connection';
import { PortsContext } from '../src/ports/ports';
import { ScanField } from '../src/ui/scanner/ScanField';
import { createTestPorts } from './support/render-app';

const BARCODE = '5012345678900';

async function renderScanField({ continuous = false } = {}) {
  const onScan = jest.fn();
  const BarcodeCamera = jest.fn((_props) => null);
  let now = Date.now();
  await render(
    <PortsContext value={{ ...createTestPorts(null), BarcodeCamera, clock: { now: () => new Date(now) } }}>
      <ConnectionProvider>
        <NavigationContainer>
          <ScanField label="Barcode" onScan={onScan} continuous={continuous} />
        </NavigationContainer>
      </ConnectionProvider>
    </PortsContext>,
  );
  const getCameraProps = () => BarcodeCamera.mock.lastCall[0];
  async function readBarcodeAfter(delayMs: number) {
    now += delayMs;
    await act(() => getCameraProps().onRead(BARCODE));
  }
  return { onScan, getCameraProps, readBarcodeAfter };
}

const openCamera = () => userEvent.press(screen.getByRole('button', { name: 'Scan with camera' }));

test('a typed code is trimmed and submitted on Enter', async () => {
  const { onScan } = await renderScanField();

  await userEvent.type(screen.getByLabelText('Barcode'), ` ${BARCODE} `, { submitEditing: true });

  expect(onScan.mock.calls).toEqual([[BARCODE]]);
});

test('the camera closes after one scan', async () => {
  const { onScan, readBarcodeAfter } = await renderScanField();
  await openCamera();

  await readBarcodeAfter(0);

  expect(onScan.mock.calls).toEqual([[BARCODE]]);
  expect(screen.queryByRole('button', { name: 'Close camera' })).toBeNull();
});

test('a barcode that stays in view is scanned once', async () => {
  const { onScan, readBarcodeAfter } = await renderScanField({ continuous: true });
  await openCamera();

  for (let frame = 0; frame < 20; frame++) await readBarcodeAfter(200);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('a barcode that returns to view is scanned again', async () => {
  const { onScan, readBarcodeAfter } = await renderScanField({ continuous: true });
  await openCamera();

  await readBarcodeAfter(0);
  await readBarcodeAfter(2000);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('an unavailable camera shows what to do instead', async () => {
  const { getCameraProps } = await renderScanField();
  await openCamera();

  await act(() => getCameraProps().onUnavailable());

  expect(screen.getByText(/type the number under the barcode/)).toBeOnTheScreen();
});
