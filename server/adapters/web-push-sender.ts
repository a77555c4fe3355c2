import { createECDH } from 'node:crypto';
import { generateRequestDetails, getVapidHeaders } from 'web-push';
import type { PushSender } from '../src/ports';

interface VapidSettings {
  /** A `mailto:` or `https:` URL where a push service can contact the operator. */
  subject: string;
  privateKey: string;
}

// The push services of Chrome, Firefox, Safari and Edge. Other browsers use one of these.
const PUSH_SERVICE_DOMAINS = [
  'fcm.googleapis.com',
  'push.services.mozilla.com',
  'push.apple.com',
  'notify.windows.com',
];
const TIME_TO_LIVE_SECONDS = 3600;
const TIMEOUT_MS = 10_000;

/** An endpoint is user input, so this allowlist keeps the server from being directed at any other host. */
export function isPushServiceUrl(endpoint: string, domains = PUSH_SERVICE_DOMAINS): boolean {
  const url = URL.parse(endpoint);
  // `host` includes a non-default port, which then fails to match.
  return url?.protocol === 'https:' && domains.some((domain) => `.${url.host}`.endsWith(`.${domain}`));
}

export function createWebPushSender(
  { subject, privateKey }: VapidSettings,
  isAllowedEndpoint: PushSender['isAllowedEndpoint'] = isPushServiceUrl,
): PushSender {
  const publicKey = derivePublicKey(privateKey);
  // Signing once makes a malformed key or subject fail at startup instead of on every send.
  getVapidHeaders('https://push.example', subject, publicKey, privateKey, 'aes128gcm');

  return {
    publicKey,
    isAllowedEndpoint,
    async send(token, message) {
      if (!isAllowedEndpoint(token.endpoint))
        throw new Error('token.endpoint is not an allowed push service');
      const { method, headers, body } = generateRequestDetails(token, JSON.stringify(message), {
        vapidDetails: { subject, publicKey, privateKey },
        TTL: TIME_TO_LIVE_SECONDS,
        urgency: 'high',
      });
      const response = await fetch(token.endpoint, {
        method,
        headers,
        body: new Uint8Array(body),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) return 'expired';
      if (!response.ok) throw new Error(`The push service responded with status ${response.status}`);
      return 'accepted';
    },
  };
}

function derivePublicKey(privateKey: string): string {
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(privateKey, 'base64url');
  return keyPair.getPublicKey('base64url');
}
