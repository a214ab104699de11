import AxeBuilder from '@axe-core/playwright';
import { resolve } from 'node:path';
import type { PreviewApp } from '../support/PreviewApp';
import { expect } from '../support/test';

const outputDirectory = resolve(__dirname, '../../screenshots');
const layoutSettleMs = 200;

// The last entry of each list is the state in which the test continues.
const phones = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
];
const colorSchemes = ['dark', 'light'] as const;

/** Writes screenshots/NAME.SCHEME.WIDTH.png for both themes and sizes, and audits each theme with axe. */
export async function captureScreen({ page }: PreviewApp, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of phones) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      // Lists and safe areas measure themselves over several frames, and no event marks the end.
      await page.waitForTimeout(layoutSettleMs);
      await page.screenshot({ path: `${outputDirectory}/${name}.${colorScheme}.${width}.png` });
      if (width === 390) {
        expect.soft(await listSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
      }
    }
  }
}

async function listSeriousViolations(page: PreviewApp['page']): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule is about a browser's Tab key. A phone's scroll views need no focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Makes matching API requests hang, fail or return `json`. `path` is a glob such as `/trails*`. */
export function interceptApi(
  { page }: PreviewApp,
  path: string,
  response: 'pending' | 'error' | { json: object },
) {
  return page.route(`**/api${path}`, async route => {
    if (response === 'error') {
      await route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'Something went wrong on our side. Try again' },
      });
    } else if (response !== 'pending') {
      await route.fulfill(response);
    }
  });
}
