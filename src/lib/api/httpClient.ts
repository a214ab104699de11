import axios, { AxiosError, type AxiosResponse } from 'axios';
import type { DeviceServices } from '../../services/DeviceServices';
import { createConnectionError, isErrorBody, type ApiError } from './apiError';

const requestTimeoutMs = 15_000;
const uploadTimeoutMs = 120_000;
export const notModifiedStatus = 304;
const noContentStatus = 204;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  headers?: Record<string, string>;
  /** A body with a `file` property is sent as multipart form data. */
  body?: object;
}

export type ApiResult = { data: unknown; status: number; error?: undefined } | { error: ApiError };

export type SendHttpRequest = (request: ApiRequest, accessToken?: string) => Promise<ApiResult>;

/** Returns a function that sends one request over the app's only axios instance and never rejects. */
export function createHttpClient({
  configuration,
  crashReports,
  network,
}: DeviceServices): SendHttpRequest {
  const axiosInstance = axios.create({
    baseURL: configuration.apiUrl,
    adapter: network.httpAdapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ url, method = 'GET', params, headers, body }, accessToken) => {
    const isUpload = body !== undefined && 'file' in body;
    try {
      const response = await axiosInstance.request({
        url,
        method,
        params,
        data: isUpload ? toFormData(body) : body,
        timeout: isUpload ? uploadTimeoutMs : requestTimeoutMs,
        headers: accessToken ? { ...headers, Authorization: `Bearer ${accessToken}` } : headers,
      });
      // The query and the body stay out of the breadcrumb.
      crashReports.addBreadcrumb('http', `${method} ${url} ${response.status}`);
      return parseResponse(response);
    } catch (error) {
      const isTimeout = axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      return { error: createConnectionError(isTimeout ? 'timeout' : 'network_down') };
    }
  };
}

function toFormData(body: object): FormData {
  const formData = new FormData();
  Object.entries(body).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

function parseResponse({ status, headers, data }: AxiosResponse<unknown>): ApiResult {
  if (status === noContentStatus || status === notModifiedStatus) {
    return { data: null, status };
  }
  const isJsonObject = typeof data === 'object' && data !== null;
  const isCsv = String(headers['content-type']).startsWith('text/csv');
  if (status < 300 && (isJsonObject || isCsv)) {
    return { data, status };
  }
  if (isErrorBody(data)) {
    return {
      error: { ...data, status, retryAfterSeconds: Number(headers['retry-after']) || undefined },
    };
  }
  return { error: createConnectionError('network_down') };
}
