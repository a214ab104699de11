import type { Page } from '@playwright/test';
import { deviceStateKey, type DeviceState } from '../../dev/fakes/deviceState';
import { keychainKey } from '../../dev/fakes/fakeStorage';
import type { Session } from '../../src/lib/api/generated/endpoints';
import type { AppRoutes } from '../../src/navigation/appNavigation';
import type { TabName } from '../../src/navigation/TabBar';

interface LaunchOptions {
  session?: Session;
  device?: Partial<DeviceState>;
  /** The deep link that launches the app. */
  link?: string;
}

/** The app in the browser preview. Its locators ignore the screens underneath the current one. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Launches a new installation. */
  async launch({ session, device = {}, link }: LaunchOptions = {}) {
    await this.page.route(
      '**/blank',
      route => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto('/blank');
    await this.page.evaluate(
      values => {
        localStorage.clear();
        Object.entries(values).forEach(([key, value]) =>
          localStorage.setItem(key, JSON.stringify(value)),
        );
      },
      {
        [deviceStateKey]: device,
        ...(session && {
          [keychainKey]: session,
          preferences: { version: 1, preferences: { device: { isAgeConfirmed: true } } },
        }),
      },
    );
    await this.page.goto(link ? `/?link=${encodeURIComponent(link)}` : '/');
    await this.waitUntilReady();
  }

  async restart() {
    await this.page.goto('/');
    await this.waitUntilReady();
  }

  setDeviceState(change: Partial<DeviceState>) {
    return this.page.evaluate(value => window.preview.phone.device.setState(value), change);
  }

  /** Returns what the app shared, copied and opened. */
  getRecordedOutputs() {
    return this.page.evaluate(() => window.preview.phone.recorded);
  }

  openScreen<Name extends keyof AppRoutes>(name: Name, params?: AppRoutes[Name]) {
    const action = { type: 'NAVIGATE', payload: { name, params, pop: true } as object };
    return this.page.evaluate(value => window.preview.navigationRef.dispatch(value), action);
  }

  openTab(name: TabName) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  private async waitUntilReady() {
    await this.page.waitForFunction(() => window.preview?.navigationRef.isReady());
  }
}
