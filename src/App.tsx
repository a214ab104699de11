import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from './components/common/ConfirmProvider';
import { CrashBoundary } from './components/common/CrashBoundary';
import { ToastProvider } from './components/common/ToastProvider';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/DeviceServices';
import { ServicesContext } from './services/ServicesContext';
import { startStore } from './store/startStore';
import { createAppStore } from './store/store';
import { ThemeProvider } from './styles/ThemeProvider';

export function App({ services }: { services: DeviceServices }) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => startStore(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <CrashBoundary onError={services.crashReports.reportError}>
                  <ToastProvider>
                    <ConfirmProvider>
                      <RootNavigator />
                    </ConfirmProvider>
                  </ToastProvider>
                </CrashBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
