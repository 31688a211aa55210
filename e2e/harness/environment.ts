import { existsSync } from 'node:fs';
import path from 'node:path';

/** The date on which the preview's clock starts. It is a Sunday. */
export const TODAY = '2027-01-10';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH when it is set, otherwise the first Chromium on PATH. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${CHROMIUM_NAMES.join(', ')}`);
  }
  return executablePath;
}
