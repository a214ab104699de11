import { v4 as createUuid } from 'uuid';
import { OutlineMap } from '../../src/components/map/OutlineMap';
import type { DeviceServices, HapticKind } from '../../src/services/DeviceServices';
import type { SharedContent } from '../../src/services/fileServices';
import { createEmitter } from '../../src/utils/emitter';
import { createDevice } from './deviceState';
import { createFakeFiles, createFakePhotos } from './fakeFiles';
import { createFakeLocation, createFakePermissions } from './fakeLocation';
import { createFakeNetwork, type Transport } from './fakeNetwork';
import { createFakePush } from './fakePush';
import {
  createFakeKeyValueStorage,
  createFakeTokenStorage,
  type SynchronousStorage,
} from './fakeStorage';
import { createFakeScanner, FakeDateTimePicker } from './fakeViews';

interface FakePhoneOptions {
  apiUrl: string;
  storage: SynchronousStorage;
  transport: Transport;
  initialUrl?: string | null;
}

/** Fake `DeviceServices`, with controls for their inputs and records of their outputs. */
export function createFakePhone({
  apiUrl,
  storage,
  transport,
  initialUrl = null,
}: FakePhoneOptions) {
  const device = createDevice(storage);
  const push = createFakePush();
  const { CodeScanner, scanCode } = createFakeScanner();
  const incomingUrls = createEmitter<string>();
  const recorded = {
    appearances: [] as string[],
    breadcrumbs: [] as string[],
    copiedTexts: [] as string[],
    haptics: [] as HapticKind[],
    openedSettingsPages: [] as string[],
    openedUrls: [] as string[],
    reportedErrors: [] as unknown[],
    shares: [] as SharedContent[],
  };
  const permissions = createFakePermissions(device, recorded.openedSettingsPages);

  const services: DeviceServices = {
    configuration: { apiUrl, appVersion: '1.0.0 (dev)' },
    createUuid: () => createUuid(),
    hideSplashScreen() {},
    setAppearance: appearance => recorded.appearances.push(appearance),
    subscribeToForeground: listener => device.subscribeToField('isForeground', listener),
    clipboard: { copyText: text => recorded.copiedTexts.push(text) },
    crashReports: {
      reportError(error) {
        recorded.reportedErrors.push(error);
      },
      addBreadcrumb: (category, message) => recorded.breadcrumbs.push(`${category} ${message}`),
    },
    files: createFakeFiles(storage),
    haptics: { playFeedback: kind => recorded.haptics.push(kind) },
    keyValueStorage: createFakeKeyValueStorage(storage),
    links: {
      async openUrl(url) {
        recorded.openedUrls.push(url);
      },
      getInitialUrl: async () => initialUrl,
      subscribeToUrls: incomingUrls.subscribe,
    },
    location: createFakeLocation(device),
    network: createFakeNetwork(device, transport),
    permissions,
    photos: createFakePhotos(permissions),
    push: push.service,
    share: {
      async openShareSheet(content) {
        recorded.shares.push(content);
      },
    },
    tokenStorage: createFakeTokenStorage(storage),
    views: { CodeScanner, DateTimePicker: FakeDateTimePicker, PinMap: OutlineMap },
  };
  return { services, device, storage, push, recorded, scanCode, receiveUrl: incomingUrls.emit };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
