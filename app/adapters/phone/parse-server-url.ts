/** Requires HTTPS, because release builds block cleartext traffic. */
export function parseServerUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`GROCER_SERVER_URL in app/.env must start with https://, but it is "${value ?? ''}"`);
  }
  return value.replace(/\/$/, '');
}
