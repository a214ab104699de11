import { CommonActions, getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { createEmitter } from '../utils/emitter';
import { navigationRef } from './appNavigation';

const linkPrefix = 'brewerycheck://';

const requestedPaths = createEmitter<string>();

/** Opens a deep link path from inside the app. */
export const openLinkPath = requestedPaths.emit;

type LinkedScreens = Record<string, { path?: string }>;

function findRoute(path: string, screens: LinkedScreens) {
  const pathEntries = Object.entries(screens).flatMap(([name, screen]) =>
    screen.path ? [[name, screen.path]] : [],
  );
  try {
    const route = getStateFromPath(path, { screens: Object.fromEntries(pathEntries) })?.routes[0];
    return route && route.name in screens ? route : undefined;
  } catch {
    // The path has an invalid percent-encoding.
    return undefined;
  }
}

/**
 * Opens links and tapped notifications. A path that `activeScreens` lacks waits for the next set of
 * screens, so a link survives the age gate and sign-in.
 */
export function useDeepLinks(activeScreens: LinkedScreens | undefined) {
  const { links, push } = useServices();
  const [pendingPath, setPendingPath] = useState<string>();

  useEffect(() => {
    function receiveUrl(url: string | null) {
      if (url?.startsWith(linkPrefix)) {
        // The query is dropped, so that a link sets only the parameters in its screen's path.
        setPendingPath(url.slice(linkPrefix.length).split('?')[0]);
      }
    }
    links.getInitialUrl().then(receiveUrl);
    const subscriptions = [
      links.subscribeToUrls(receiveUrl),
      push.subscribeToTaps(setPendingPath),
      requestedPaths.subscribe(setPendingPath),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, push]);

  useEffect(() => {
    const route = pendingPath && activeScreens && findRoute(pendingPath, activeScreens);
    if (route) {
      setPendingPath(undefined);
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
    }
  }, [pendingPath, activeScreens]);
}
