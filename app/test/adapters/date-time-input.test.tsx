import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { PhoneDateTimeInput } from '../../adapters/phone/PhoneDateTimeInput';
import { ConnectionProvider } from '../../src/data/connection';
import { PortsContext } from '../../src/ports/ports';
import { createTestPorts } from '../support/render-app';
import { pressButton } from '../support/user-actions';

async function openPicker(mode, value) {
  const onChange = jest.fn();
  await render(
    <PortsContext value={createTestPorts(null)}>
      <ConnectionProvider>
        <PhoneDateTimeInput mode={mode} label="From" value={value} onChange={onChange} invalid={false} />
      </ConnectionProvider>
    </PortsContext>,
  );
  await pressButton(/^From/);
  return onChange;
}

test.each([
  ['date', '2027-03-28'],
  ['time', '01:30'],
])('on iOS, confirming an unchanged %s returns the same value', async (mode, value) => {
  const onChange = await openPicker(mode, value);
  await pressButton('Done');
  expect(onChange.mock.calls).toEqual([[value]]);
});

test("on Android, the dialog's time is returned as HH:mm", async () => {
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange(undefined, new Date(2025, 0, 8, 18, 5)));

  const onChange = await openPicker('time', null);
  platformOverride.restore();

  expect(onChange.mock.calls).toEqual([['18:05']]);
});
