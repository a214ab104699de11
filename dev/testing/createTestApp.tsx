import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { User } from '../../src/lib/api/generated/endpoints';
import { navigationRef, type AppRoutes } from '../../src/navigation/appNavigation';
import { createSession } from '../fakes/api/authResource';
import { buildUser } from '../fakes/api/coreRecords';
import { createMemoryApi } from '../fakes/api/createMemoryApi';
import { createFakePhone } from '../fakes/createFakePhone';
import type { DeviceState } from '../fakes/deviceState';
import { createMemoryStorage, keychainKey } from '../fakes/fakeStorage';
import accounts from '../accounts.json';

/** Advances the fake timers and applies the resulting updates. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** The whole app on a fake phone and the in-memory API. Arrange them, then call `launch`. */
export function createTestApp() {
  const api = createMemoryApi();
  const phone = createFakePhone({
    apiUrl: 'https://api.example.com',
    storage: createMemoryStorage(),
    transport: api,
  });

  function createAccount(overrides?: Partial<User>) {
    const user = buildUser(overrides);
    const { password } = accounts.visitor;
    api.core.users.push(user);
    api.core.passwordsByUserId.set(user.id, password);
    return { user, password };
  }

  /** Creates an account whose session is in the keychain at the next launch. */
  function storeSession(overrides?: Partial<User>) {
    const { user, password } = createAccount(overrides);
    const session = createSession(api.core, user);
    phone.storage.setItem(keychainKey, JSON.stringify(session));
    return { ...session, password };
  }

  async function launch() {
    render(<App services={phone.services} />);
    // The first pass restores the session, and the second answers the first screen's requests.
    await advanceTime();
    await advanceTime();
  }

  async function restart() {
    screen.unmount();
    await launch();
  }

  async function openScreen<Name extends keyof AppRoutes>(name: Name, params?: AppRoutes[Name]) {
    await act(async () =>
      navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } }),
    );
    await advanceTime();
  }

  async function setDeviceState(change: Partial<DeviceState>) {
    await act(async () => phone.device.setState(change));
    await advanceTime();
  }

  return { api, phone, createAccount, storeSession, launch, restart, openScreen, setDeviceState };
}
