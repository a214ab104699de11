import Config from 'react-native-config';

/** Reads the values that the native build compiled in from `.env`. */
export function readBuildConfiguration() {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the native app.');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    sentryDsn: Config.SENTRY_DSN,
    hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_ANDROID_API_KEY),
  };
}
