import { array, optional, string, type, type Infer } from 'superstruct';
import type { Socket } from '../../services/DeviceServices';
import { socketStatusChanged } from '../../store/connectivitySlice';
import type { AppThunk } from '../../store/store';
import type { Unsubscribe } from '../../utils/emitter';
import { parseJson } from '../../utils/parseJson';
import { addTagTypes as allTags, api, type Notification } from './generated/endpoints';
import { addReceivedNotification } from './notifications';

const unauthenticatedCloseCode = 4401;
const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 60_000;
const messageSchema = type({
  type: string(),
  tags: optional(array(string())),
  notification: optional(type({ id: string() })),
});

/** The jitter spreads the reconnections after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(firstRetryDelayMs * 2 ** failureCount, maxRetryDelayMs) * (1 - Math.random() / 2);
}

function applyMessage({ tags = [], notification }: Infer<typeof messageSchema>): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags(allTags.filter(tag => tags.includes(tag))));
    if (notification) {
      dispatch(addReceivedNotification(notification as Notification));
    }
  };
}

/** Keeps one authenticated socket open until the result is called. */
export function connectLiveSocket(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { apiClient, services }) => {
    const url = `${services.configuration.apiUrl.replace(/^http/, 'ws')}/live`;
    let socket: Socket;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isStopped = false;

    function openSocket() {
      socket = services.network.openSocket(url, {
        onOpen: () =>
          socket.send(JSON.stringify({ accessToken: apiClient.getSession()?.accessToken })),
        onMessage: receiveMessage,
        onClose: scheduleReconnect,
      });
    }

    function receiveMessage(text: string) {
      const message = parseJson(text, messageSchema);
      if (isStopped || !message) {
        return;
      }
      if (message.type !== 'ready') {
        dispatch(applyMessage(message));
        return;
      }
      // Messages may have been missed. A first connection follows a refetch of everything else.
      dispatch(api.util.invalidateTags(failureCount > 0 ? [...allTags] : ['notifications']));
      dispatch(socketStatusChanged(true));
      failureCount = 0;
    }

    function scheduleReconnect(closeCode?: number) {
      if (isStopped) {
        return;
      }
      dispatch(socketStatusChanged(false));
      if (closeCode === unauthenticatedCloseCode) {
        apiClient.refreshTokens();
      }
      retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
      failureCount += 1;
    }

    openSocket();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      socket.close();
      dispatch(socketStatusChanged(false));
    };
  };
}
