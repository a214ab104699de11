import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Brewery } from '../../src/lib/api/generated/endpoints';
import { navigationRef } from '../../src/navigation/appNavigation';
import accounts from '../accounts.json';
import type { FakePhone } from '../fakes/createFakePhone';
import { createFixNear, pecanHollowPosition, type DeviceState } from '../fakes/deviceState';
import { keychainKey } from '../fakes/fakeStorage';

type Position = typeof pecanHollowPosition;

function listPositionPresets(brewery: Position): Record<string, Partial<DeviceState>> {
  return {
    'At the brewery': { locationPermission: 'granted', position: createFixNear(brewery, 80) },
    '2 km away': { locationPermission: 'granted', position: createFixNear(brewery, 2000) },
    'Weak signal': { locationPermission: 'granted', position: createFixNear(brewery, 80, 400) },
    'Location services off': { locationPermission: 'granted', position: 'unavailable' },
    'Approximate only': { locationPermission: 'approximate' },
    'Not asked yet': { locationPermission: 'requestable' },
    Denied: { locationPermission: 'blocked' },
  };
}

/** Returns the brewery whose screen was opened last, from the app's stored directory. */
function useLastOpenedBrewery(phone: FakePhone) {
  const [brewery, setBrewery] = useState({ name: 'Pecan Hollow Brewing', ...pecanHollowPosition });
  useEffect(() => {
    const timer = setInterval(() => {
      const params = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params : undefined;
      const stored = phone.storage.getItem('queryCache/listBreweries');
      if (stored && params && 'breweryId' in params) {
        const breweries: Brewery[] = JSON.parse(JSON.parse(stored).dataJson).items;
        setBrewery(previous => breweries.find(({ id }) => id === params.breweryId) ?? previous);
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [phone]);
  return brewery;
}

function ActionSelect({
  label,
  options,
  onSelect,
}: {
  label: string;
  options: string[];
  onSelect(option: string): void;
}) {
  return (
    <label>
      {label}
      <select value="" onChange={event => onSelect(event.target.value)}>
        <option value="">Choose…</option>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls({ phone }: { phone: FakePhone }) {
  const { device } = phone;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const brewery = useLastOpenedBrewery(phone);
  const positionPresets = listPositionPresets(brewery);

  async function switchAccount(accountName: string) {
    const response = await fetch(`${phone.services.configuration.apiUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(accounts[accountName as keyof typeof accounts]),
    });
    phone.storage.setItem(keychainKey, await response.text());
    location.reload();
  }

  return (
    <aside id="controls">
      <ActionSelect label="Test account" options={Object.keys(accounts)} onSelect={switchAccount} />
      <ActionSelect
        label={`Position, from ${brewery.name}`}
        options={Object.keys(positionPresets)}
        onSelect={name => device.setState(positionPresets[name])}
      />
      <button onClick={() => device.setState({ isOnline: !state.isOnline })}>
        {state.isOnline ? 'Disconnect' : 'Reconnect'}
      </button>
      <button
        onClick={() =>
          device.setState({
            cameraPermission: state.cameraPermission === 'blocked' ? 'granted' : 'blocked',
          })
        }
      >
        {state.cameraPermission === 'blocked' ? 'Unblock' : 'Block'} the camera
      </button>
      <label>
        QR content to scan (Enter)
        <input
          onKeyDown={event => event.key === 'Enter' && phone.scanCode(event.currentTarget.value)}
        />
      </label>
    </aside>
  );
}
