import { is, string, type } from 'superstruct';
import { i18n } from '../../i18n/i18n';
import type { ErrorBody, ErrorCode } from './generated/endpoints';

/** `network_down` also covers a response that is not the API's, such as a captive portal's. */
type ClientErrorCode = 'network_down' | 'timeout' | 'unknown';

export interface ApiError extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | ClientErrorCode;
  /** The HTTP status, when the API answered. */
  status?: number;
  retryAfterSeconds?: number;
}

const errorSchema = type({ code: string(), message: string() });

export function isErrorBody(value: unknown): value is ErrorBody {
  return !(value instanceof Error) && is(value, errorSchema);
}

export function createConnectionError(code: 'network_down' | 'timeout'): ApiError {
  return { code, message: i18n.t(code === 'timeout' ? 'errors.timeout' : 'errors.networkDown') };
}

/** Types whatever a query or a mutation failed with. The message is always fit to show. */
export function toApiError(error: unknown): ApiError {
  return isErrorBody(error) ? error : { code: 'unknown', message: i18n.t('errors.unknown') };
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'network_down' || code === 'timeout';
}

/** True when the server may or may not have applied the request, so a retry must reuse its ID. */
export function isOutcomeUnknown(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === undefined || status >= 500;
}
