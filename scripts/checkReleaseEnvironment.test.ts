import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'release-environment-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCheck(fileContent?: string) {
  const filePath = join(directory, '.env');
  if (fileContent !== undefined) {
    writeFileSync(filePath, fileContent);
  }
  return spawnSync(process.execPath, ['scripts/checkReleaseEnvironment.js'], {
    env: { ENVFILE: filePath },
    encoding: 'utf8',
  });
}

it('accepts an https address without the optional values', () => {
  const result = runCheck('API_URL=https://api.example.com\nSENTRY_DSN=\n');

  expect(result).toMatchObject({ status: 0, stderr: '' });
});

it.each(['', 'API_URL=', 'API_URL=http://api.example.com', 'API_URL=https://'])(
  'refuses the file content "%s"',
  fileContent => {
    expect(runCheck(fileContent)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('API_URL must be an https URL'),
    });
  },
);

it('refuses a missing file', () => {
  expect(runCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('does not exist'),
  });
});

it('refuses a secret without printing its value', () => {
  const result = runCheck('API_URL=https://api.example.com\nSENTRY_AUTH_TOKEN=hunter2\n');

  expect(result).toMatchObject({
    status: 1,
    stderr: 'error: SENTRY_AUTH_TOKEN is not in .env.example, and would be compiled into the app\n',
  });
});
