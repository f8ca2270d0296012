import { env } from 'node:process';

import which from 'which';

/** The headless shell comes first: the full browser builds a window, with its own renderer, for every test. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH }: Partial<Record<string, string>> = env;
  const executablePath =
    CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // With hinting, the headless shell rounds the width of each glyph, which a phone does not.
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
