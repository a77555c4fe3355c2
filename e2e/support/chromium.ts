import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

// The maps need WebGL, which a machine with no graphics card has only in software.
export const launchOptions = { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
