import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the browser named by `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
