import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useEventReminderSync } from '../components/events/useEventReminderSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePreference } from '../hooks/usePreference';
import { subscribeToOfflineQueries } from '../offline/queryCache';
import { useCheckInQueueSync } from '../offline/useCheckInQueueSync';
import { ageConfirmedPreference, AgeGateScreen } from '../screens/auth/AgeGateScreen';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/sessionSlice';
import { useTheme } from '../styles/theme';
import { navigationRef } from './appNavigation';
import { signedInScreens } from './routes/signedInRoutes';
import { signedOutScreens } from './routes/signedOutRoutes';
import type { ScreenDefinitions } from './screenDefinition';
import { StackNavigator } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';

const ageGateScreens: ScreenDefinitions<{ AgeGate: undefined }> = {
  AgeGate: { component: AgeGateScreen },
};
const screensByStage = {
  ageGate: ageGateScreens,
  signedOut: signedOutScreens,
  signedIn: signedInScreens,
};

type Stage = keyof typeof screensByStage;

export function RootNavigator() {
  const { crashReports, hideSplashScreen } = useServices();
  const navigationTheme = useNavigationTheme();
  const stage = useStage();
  const [readyStage, setReadyStage] = useState<Stage>();
  useDeepLinks(stage && stage === readyStage ? screensByStage[stage] : undefined);

  if (!stage) {
    return null;
  }
  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setReadyStage(stage);
        hideSplashScreen();
      }}
      onStateChange={() =>
        crashReports.addBreadcrumb('navigation', navigationRef.getCurrentRoute()?.name ?? '')
      }
    >
      {stage === 'signedIn' && <SessionTasks />}
      <StackNavigator screens={screensByStage[stage]} />
    </NavigationContainer>
  );
}

/** Undefined while the session is being restored, behind the splash screen. */
function useStage(): Stage | undefined {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const [isAgeConfirmed] = usePreference(ageConfirmedPreference);
  if (sessionStatus === 'restoring') {
    return undefined;
  }
  if (sessionStatus === 'signedIn') {
    return 'signedIn';
  }
  return isAgeConfirmed ? 'signedOut' : 'ageGate';
}

/** The background work that runs while a user is signed in. */
function SessionTasks() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(subscribeToOfflineQueries()), [dispatch]);
  useCheckInQueueSync();
  useEventReminderSync();
  useLiveUpdates();
  return null;
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}
