import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDatabaseUrl, previewPort, productionApiPort, repositoryRoot } from './environment';

export const productionPreviewUrl = `http://production.localhost:${previewPort}`;

/**
 * Deploys the shipped binary outside the checkout, on an empty database, with one admin. The
 * server's output goes to `logPath`.
 */
export async function startProductionServer(
  admin: { email: string; password: string },
  logPath: string,
) {
  const directory = mkdtempSync(join(tmpdir(), 'brewery-check-'));
  const binaryPath = join(directory, 'brewerycheck');
  const env = {
    ...process.env,
    DATABASE_URL: buildDatabaseUrl(productionApiPort),
    // Without a test Redis the socket file is missing, and the server runs as during an outage.
    REDIS_URL: process.env.TEST_REDIS_URL ?? `unix://${directory}/redis.sock`,
    JWT_SECRET: randomUUID(),
    LISTEN_ADDRESS: `127.0.0.1:${productionApiPort}`,
    PUBLIC_URL: `http://127.0.0.1:${productionApiPort}`,
    MEDIA_DIRECTORY: join(directory, 'media'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'passport@example.com',
  };
  const inRepository = { cwd: repositoryRoot, env };
  const inDeployment = { cwd: directory, env };
  execFileSync('go', ['-C', 'server', 'run', './dev', '-reset', '-prepare-only'], inRepository);
  execFileSync(
    'go',
    ['-C', 'server', 'build', '-o', binaryPath, './cmd/brewerycheck'],
    inRepository,
  );
  execFileSync(binaryPath, ['migrate'], inDeployment);
  execFileSync(binaryPath, ['create-admin', '--email', admin.email], {
    ...inDeployment,
    input: `${admin.password}\n`,
  });

  const logFile = openSync(logPath, 'w');
  const server = spawn(binaryPath, ['serve'], {
    ...inDeployment,
    stdio: ['ignore', logFile, logFile],
  });
  process.once('exit', stopServer);

  function stopServer() {
    server.kill();
    rmSync(directory, { recursive: true, force: true });
  }

  await expect(async () => {
    expect((await fetch(`${env.PUBLIC_URL}/readyz`)).status).toBe(204);
  }).toPass({ timeout: 60_000 });
  return stopServer;
}
