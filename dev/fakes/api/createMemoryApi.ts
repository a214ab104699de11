import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { findUserByToken } from './authResource';
import { createCoreRecords } from './coreRecords';
import { routes } from './generated/routes';
import { Refusal, type EndpointName, type Handlers } from './handlerTypes';
import { createMemorySockets } from './memorySockets';
import { createResources } from './resources';

/** `lostResponse` runs the handler and then fails. `pending` never answers. */
type Failure = Refusal | 'networkDown' | 'timeout' | 'lostResponse' | 'captivePortal' | 'pending';

type Reply = Pick<AxiosResponse, 'status' | 'headers' | 'data'>;

function matchRequest({ method, url = '', params, data }: InternalAxiosRequestConfig) {
  const candidates = routes.filter(route => route.method === method);
  const toPattern = (path: string) => new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const route =
    candidates.find(({ path }) => path === url) ??
    candidates.find(({ path }) => toPattern(path).test(url));
  if (!route) {
    throw new Error(`No operation matches ${method} ${url}`);
  }
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return {
    route,
    args: { ...params, ...toPattern(route.path).exec(url)?.groups, ...(body && { body }) },
  };
}

/** The API's stand-in for Jest. It stores records and applies no rule: a test sets the refusal. */
export function createMemoryApi() {
  const core = createCoreRecords();
  const resources = createResources(core);
  const handlers: Handlers = Object.assign(
    {},
    ...Object.values(resources).map(resource => resource.handlers),
  );
  const failures: Partial<Record<EndpointName, Failure>> = {};
  const delaysMs: Partial<Record<EndpointName, number>> = {};
  const requests: { endpointName: EndpointName; args: object; userId?: string; headers: object }[] =
    [];

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<Reply> {
    const { route, args } = matchRequest(config);
    const user = findUserByToken(core, String(config.headers.Authorization).replace('Bearer ', ''));
    requests.push({
      endpointName: route.endpointName,
      args,
      userId: user?.id,
      headers: config.headers.toJSON(),
    });

    const delayMs = delaysMs[route.endpointName];
    if (delayMs) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    const failure = failures[route.endpointName];
    if (failure && failure !== 'lostResponse') {
      return simulateFailure(failure);
    }
    if (route.requiresToken && !user) {
      throw new Refusal(401, 'invalid_access_token', 'Sign in to continue');
    }
    const handler = handlers[route.endpointName] as
      | ((args: object, user: unknown) => unknown)
      | undefined;
    if (!handler) {
      throw new Refusal(
        404,
        'not_found',
        `The in-memory API has no handler for ${route.endpointName}`,
      );
    }
    const result = await handler(args, user);
    if (failure) {
      return simulateFailure('networkDown');
    }
    return { status: result === undefined ? 204 : 200, headers: {}, data: JSON.stringify(result) };
  }

  async function httpAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const reply = await handleRequest(config).catch(toRefusalReply);
    return { ...reply, statusText: '', config };
  }

  return {
    ...resources,
    ...createMemorySockets(core),
    core,
    /** Assign to replace an operation's handler. */
    handlers,
    /** Assign to make an operation fail, and delete to restore it. */
    failures,
    /** Assign to make an operation slow. */
    delaysMs,
    listRequests: (endpointName: EndpointName) =>
      requests.filter(request => request.endpointName === endpointName),
    httpAdapter,
  };
}

async function simulateFailure(failure: Failure): Promise<Reply> {
  if (failure instanceof Refusal) {
    throw failure;
  }
  if (failure === 'pending') {
    return new Promise(() => {});
  }
  if (failure === 'captivePortal') {
    return {
      status: 200,
      headers: { 'content-type': 'text/html' },
      data: '<html>Join our Wi-Fi</html>',
    };
  }
  throw new AxiosError(
    failure,
    failure === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
  );
}

function toRefusalReply(error: unknown): Reply {
  if (error instanceof Refusal) {
    return { status: error.status, headers: error.headers, data: JSON.stringify(error.body) };
  }
  throw error;
}
