import { expect, test } from 'vitest';
import { createWebPushSender, isPushServiceUrl } from '../../adapters/web-push-sender';
import { createDevice, loopbackPushSender, vapidDetails } from '../support/push-service';

const message = { title: 'Épicerie', body: 'Order #1001 has come in', path: '/orders' };

test('a message is encrypted for the device, signed, and valid for an hour', async () => {
  const device = createDevice();

  await loopbackPushSender.send(device.token, message);

  expect(device.messages).toEqual([message]);
  expect(device.requestHeaders).toMatchObject([
    {
      ttl: '3600',
      'content-encoding': 'aes128gcm',
      authorization: expect.stringMatching(`^vapid t=.+, k=${vapidDetails.publicKey}$`),
    },
  ]);
});

test('by default nothing is sent to a loopback endpoint', async () => {
  const device = createDevice();

  await expect(createWebPushSender(vapidDetails).send(device.token, message)).rejects.toThrow(
    'not an allowed push service',
  );
  expect(device.messages).toEqual([]);
});

test('a redirect is not followed', async () => {
  const redirectTarget = createDevice();
  const device = createDevice(307, { location: redirectTarget.token.endpoint });

  await expect(loopbackPushSender.send(device.token, message)).rejects.toMatchObject({
    cause: { message: 'unexpected redirect' },
  });
});

test('a malformed key is reported when the sender is created', () => {
  expect(() => createWebPushSender({ ...vapidDetails, privateKey: 'short' })).toThrow(/private key/);
});

test.for([
  ['https://push.example/send/1', true],
  ['https://eu.push.example/send/1', true],
  ['http://push.example/send/1', false],
  ['https://push.example:8443/send/1', false],
  ['https://notpush.example/send/1', false],
  ['https://push.example.other.example/send/1', false],
  ['https://push.example@other.example/send/1', false],
  ['push.example', false],
] as const)('with push.example on the allowlist, %s is allowed: %s', ([endpoint, expected]) => {
  expect(isPushServiceUrl(endpoint, ['push.example'])).toBe(expected);
});
