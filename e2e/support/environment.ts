import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

/** The tests use this port and the two after it. */
const apiPort = Number(process.env.E2E_PORT ?? 18080);
export const previewPort = apiPort + 1;
export const productionApiPort = apiPort + 2;
export const repositoryRoot = resolve(__dirname, '../..');

export const apiUrl = `http://127.0.0.1:${apiPort}`;
const previewUrl = `http://127.0.0.1:${previewPort}`;

/** Undefined selects Playwright's own Chromium. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export function buildDatabaseUrl(serverPort: number): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres');
  url.pathname = `brewery_check_e2e_${serverPort}`;
  return url.href;
}

/** Runs the production build of the preview against the real server, on a new demo database. */
export const baseConfig: PlaywrightTestConfig = {
  // The tests share the server's clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  outputDir: join(repositoryRoot, 'test-results'),
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      command: `go -C server run ./dev -reset -port ${apiPort}`,
      cwd: repositoryRoot,
      env: {
        DATABASE_URL: buildDatabaseUrl(apiPort),
        REDIS_URL: process.env.TEST_REDIS_URL ?? '',
        PUBLIC_URL: apiUrl,
        LISTEN_ADDRESS: '',
        MEDIA_DIRECTORY: '',
      },
      url: `${apiUrl}/readyz`,
      timeout: 300_000,
    },
    {
      command:
        'vite build --config dev/preview/vite.config.mts --logLevel error && vite preview --config dev/preview/vite.config.mts --logLevel silent',
      cwd: repositoryRoot,
      env: {
        API_PORT: String(apiPort),
        PREVIEW_PORT: String(previewPort),
        PRODUCTION_API_PORT: String(productionApiPort),
      },
      url: previewUrl,
      timeout: 300_000,
    },
  ],
};
