import type { PreviewApp } from './PreviewApp';

/** Chooses a CSV file on the Import screen. Each row is "Name,Address,City,Latitude,Longitude". */
export async function chooseMemberList(app: PreviewApp, rows: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(/^Choose (a|another) file$/).click();
  const buffer = Buffer.from(['Name,Address,City,Latitude,Longitude', ...rows].join('\n'));
  await (await fileChooser).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
}
