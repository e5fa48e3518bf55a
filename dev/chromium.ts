import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, else the first Chromium on PATH. */
export function findChromium(): string {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(
    path.delimiter,
  );
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : searchDirectories.flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
