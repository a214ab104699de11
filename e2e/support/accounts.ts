import type { PreviewApp } from './PreviewApp';
import { listMail } from './server';
import { expect } from './test';

export async function launchAtSignIn(app: PreviewApp) {
  await app.launch();
  await app.getButton('Yes, I’m 21 or older').click();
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
