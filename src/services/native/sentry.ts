import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { CrashReportService } from '../DeviceServices';
import { redactText } from './redactText';

interface CrashReportOptions {
  dsn: string | undefined;
  bundleId: string;
  appVersion: string;
  buildNumber: string;
}

export function startCrashReports(options: CrashReportOptions): CrashReportService {
  const { dsn, bundleId, appVersion, buildNumber } = options;
  if (!dsn) {
    return { reportError() {}, addBreadcrumb() {} };
  }

  Sentry.init({
    dsn,
    release: `${bundleId}@${appVersion}+${buildNumber}`,
    dist: buildNumber,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs store unsent reports on disk, and their reports bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    integrations: [
      Sentry.breadcrumbsIntegration({ console: false, fetch: false, sentry: false, xhr: false }),
    ],
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    addBreadcrumb(category, message) {
      Sentry.addBreadcrumb({ category, message });
    },
  };
}

function redactBreadcrumb({ category, message, timestamp }: Sentry.Breadcrumb): Sentry.Breadcrumb {
  return { category, timestamp, message: message && redactText(message) };
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  event.message &&= redactText(event.message);
  // `extra` holds every property of a thrown value that is not an Error, such as a request body.
  return { ...event, extra: undefined, request: undefined, user: undefined };
}
