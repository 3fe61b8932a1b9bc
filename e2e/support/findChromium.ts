import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns CHROMIUM_PATH, or else the path of `chromium` on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).map(directory =>
        path.join(directory, 'chromium'),
      );

  const executablePath = candidatePaths.find(candidatePath =>
    existsSync(candidatePath),
  );
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: install it on PATH as `chromium`, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
