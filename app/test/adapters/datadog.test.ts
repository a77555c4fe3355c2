import { DdLogs, DdSdkReactNative } from '@datadog/mobile-react-native';
import { startDatadog } from '../../adapters/phone/datadog';

jest.mock('@datadog/mobile-react-native', () => require('@datadog/mobile-react-native/jest'));

const FRAME = '    at saveAddress (address at index.android.bundle:1:2345)';
const errorEvent: any = {
  message: 'Margaret\n  at 12 Orchard Road',
  stacktrace: `TypeError: Margaret\n  at 12 Orchard Road\n${FRAME}`,
  context: { '_dd.error.raw': { message: 'Margaret' } },
};

async function getConfiguration() {
  await startDatadog({ clientToken: 'pub-test', applicationId: 'test', site: 'datadoghq.eu', env: 'test' });
  return jest.mocked(DdSdkReactNative.initialize).mock.lastCall[0];
}

test('the site is passed as its region', async () => {
  expect((await getConfiguration()).site).toBe('EU1');
});

test('a RUM error keeps only its type and stack frames', async () => {
  const { rumConfiguration } = await getConfiguration();

  expect(rumConfiguration.errorEventMapper(errorEvent)).toEqual({
    message: 'TypeError',
    stacktrace: `TypeError\n${FRAME}`,
    context: {},
  });
});

test('an error is also logged, with the same redaction', async () => {
  const { rumConfiguration } = await getConfiguration();

  rumConfiguration.errorEventMapper(errorEvent);

  expect(DdLogs.error).toHaveBeenLastCalledWith('TypeError', 'TypeError', 'TypeError', `TypeError\n${FRAME}`);
});
