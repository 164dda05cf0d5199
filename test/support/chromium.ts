import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { StartupError } from '@cuelamp/server/startupError';

/** The headless shell comes first because it opens pages in half the time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
    const candidates = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : (process.env.PATH ?? '')
              .split(delimiter)
              .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
    const executablePath = candidates.find(existsSync);
    if (!executablePath)
        throw new StartupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
