import { randomUUID } from 'node:crypto';
import type { PreviewApp } from './PreviewApp';
import { listMail } from './server';
import { expect } from './test';

export async function launchAtSignIn(app: PreviewApp) {
  await app.launch();
  await app.getButton('Yes, I’m 21 or older').click();
}

export function createCredentials(): { email: string; password: string } {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export async function submitRegistration(
  app: PreviewApp,
  { email, password } = createCredentials(),
) {
  await app.getField('Display name').fill('Jordan');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Create account').click();
}

export async function submitSignIn(app: PreviewApp, email: string, password: string) {
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();
}

/** Resolves to the first message sent to `address`. */
export async function waitForMail(address: string) {
  await expect.poll(() => listMail(address)).not.toEqual([]);
  return (await listMail(address))[0];
}

export function listNotificationTitles({ page }: PreviewApp) {
  return page.evaluate(() =>
    window.preview.phone.push.shownNotifications.map(({ title }) => title),
  );
}
