import { chooseMemberList } from '../support/memberList';
import { logInAs } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

test('import and export', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminImport');
  await captureScreen(app, 'import/start');

  await chooseMemberList(app, ['"Unclosed Quote Brewing,1 Main St,Waco,31.55,-97.15']);
  await expect(app.getText(/unclosed quotation mark/)).toBeVisible();
  await captureScreen(app, 'import/refused');

  await chooseMemberList(app, [
    'Zavala Crossing Brewing,9 Depot St,Vernon,34.15,-99.28',
    'Pinless Brewing,4 Mill St,Waco,-97.15,31.55',
    'Grackle and Grain Brewing Co.,1108 Pedernales Street,Austin,,',
    'Moontower Aleworks,2900 Manor Rd,Austin,30.2861,-97.7089',
  ]);
  await expect(app.getButton('Import 1 brewery')).toBeVisible();
  await captureScreen(app, 'import/preview');

  await app.getButton('Import 1 brewery').click();
  await expect(app.getButton('Done')).toBeVisible();
  await captureScreen(app, 'import/applied');

  await app.openScreen('AdminExport');
  await captureScreen(app, 'import/export');
});
