import { Refusal } from '@grocer/core/refusal';
import { act, render, screen, userEvent, within } from '@testing-library/react-native';
import { ConnectionProvider } from '../src/data/connection';
import { showDone, showFailure } from '../src/data/toast';
import { PortsContext } from '../src/ports/ports';
import { Button } from '../src/ui/Button';
import { Sheet } from '../src/ui/Sheet';
import { Toasts } from '../src/ui/Toasts';
import { createTestPorts } from './support/render-app';

const ports = createTestPorts(null);

function Providers({ children }) {
  return (
    <PortsContext value={ports}>
      <ConnectionProvider>
        {children}
        <Toasts />
      </ConnectionProvider>
    </PortsContext>
  );
}

async function openSheet() {
  await render(<></>, { wrapper: Providers });
  await screen.rerender(
    <Sheet title="Change the time" onClose={() => undefined}>
      {null}
    </Sheet>,
  );
  await screen.findByText('Change the time');
}

const closeSheet = () => screen.rerender(<></>);

test('a toast is rendered inside the open sheet, which covers the screen', async () => {
  await openSheet();

  await act(() => showDone('Time saved'));

  expect(within(screen.getByLabelText('Change the time')).getByText('Time saved')).toBeOnTheScreen();
});

test('a success toast stays after its sheet closes', async () => {
  await openSheet();
  await act(() => showDone('Time saved'));

  await closeSheet();

  expect(screen.getByText('Time saved')).toBeOnTheScreen();
});

test('an error toast is dismissed with its sheet', async () => {
  await openSheet();
  await act(() => showFailure(new Refusal('invalid_input', 'That time is full.')));
  await screen.findByText('That time is full.');

  await closeSheet();

  expect(screen.queryByText('That time is full.')).toBeNull();
});

test('a synchronous error in a press handler is shown as a toast', async () => {
  const onPress = jest.fn(() => {
    throw new Refusal('invalid_input', 'The cart is full.');
  });
  await render(<Button label="Order again" onPress={onPress} />, { wrapper: Providers });

  await userEvent.press(screen.getByRole('button', { name: 'Order again' }));

  expect(await screen.findByText('The cart is full.')).toBeOnTheScreen();
});
