import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell draws no browser window, so each person in a test costs it far less.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  ).find(existsSync);

if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export const chromiumOptions = {
  executablePath,
  // With site isolation, each person would also get a spare renderer process.
  args: ['--disable-quic', '--disable-gpu', '--disable-site-isolation-trials'],
};
