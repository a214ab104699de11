import { is, string, type } from 'superstruct';
import type { DeviceServices } from '../../services/DeviceServices';
import { createEmitter } from '../../utils/emitter';
import { parseJson } from '../../utils/parseJson';
import { createConnectionError, type ApiError } from './apiError';
import type { Session } from './generated/endpoints';
import {
  createHttpClient,
  type ApiRequest,
  type ApiResult,
  type SendHttpRequest,
} from './httpClient';

const tokenPairSchema = type({ accessToken: string(), refreshToken: string() });
const storedSessionSchema = type({ ...tokenPairSchema.schema, user: type({ id: string() }) });

interface ActiveSession {
  session: Session;
  pendingRefresh?: Promise<ApiError | undefined>;
}

/** Sends requests as the signed-in user. Its tokens live here and in the keychain, not in Redux. */
export class ApiClient {
  /** Emits when the server reports that the current session has ended. */
  readonly sessionExpired = createEmitter();
  private readonly sendHttpRequest: SendHttpRequest;
  private active: ActiveSession | null = null;

  constructor(private readonly services: DeviceServices) {
    this.sendHttpRequest = createHttpClient(services);
  }

  getSession(): Session | null {
    return this.active?.session ?? null;
  }

  async restoreSession(): Promise<Session | null> {
    const stored = parseJson(await this.services.tokenStorage.loadSecret(), storedSessionSchema);
    this.active = stored ? { session: stored as Session } : null;
    return this.getSession();
  }

  async startSession(session: Session): Promise<void> {
    this.active = { session };
    await this.saveSession(session);
  }

  async clearSession(): Promise<void> {
    this.active = null;
    await this.services.tokenStorage.clearSecret().catch(this.services.crashReports.reportError);
  }

  /** The request, and its retry after a token refresh, use the session that is active at the call. */
  async sendRequest(request: ApiRequest): Promise<ApiResult> {
    const active = this.active;
    const accessToken = active?.session.accessToken;
    const result = await this.sendHttpRequest(request, accessToken);
    if (!active || active !== this.active || result.error?.code !== 'invalid_access_token') {
      return result;
    }
    const isAlreadyRefreshed = active.session.accessToken !== accessToken;
    const refreshError = isAlreadyRefreshed ? undefined : await this.refreshTokens();
    return refreshError
      ? { error: refreshError }
      : this.sendHttpRequest(request, active.session.accessToken);
  }

  /** Concurrent callers share one request. Resolves to its error, if any. */
  async refreshTokens(): Promise<ApiError | undefined> {
    const active = this.active;
    if (!active) {
      return undefined;
    }
    active.pendingRefresh ??= this.rotateTokens(active).finally(() => {
      active.pendingRefresh = undefined;
    });
    return active.pendingRefresh;
  }

  private async rotateTokens(active: ActiveSession): Promise<ApiError | undefined> {
    const body = { refreshToken: active.session.refreshToken };
    const result = await this.sendHttpRequest({ url: '/auth/refresh', method: 'POST', body });
    if (result.error) {
      if (result.error.code === 'invalid_refresh_token' && active === this.active) {
        this.sessionExpired.emit();
      }
      return result.error;
    }
    if (!is(result.data, tokenPairSchema)) {
      return createConnectionError('network_down');
    }
    active.session = { ...active.session, ...result.data };
    if (active === this.active) {
      await this.saveSession(active.session);
    }
    return undefined;
  }

  /** After a keychain failure the session still works until the app closes. */
  private saveSession(session: Session): Promise<void> {
    return this.services.tokenStorage
      .saveSecret(JSON.stringify(session))
      .catch(this.services.crashReports.reportError);
  }
}
