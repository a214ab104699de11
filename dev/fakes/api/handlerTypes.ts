import type { api, ErrorBody, ErrorCode, User } from '../../../src/lib/api/generated/endpoints';

type Endpoints = typeof api.endpoints;
export type EndpointName = keyof Endpoints;

/** `user` is undefined only in an operation that allows signed-out callers. */
export type Handlers = {
  [Name in EndpointName]?: (
    args: Endpoints[Name]['Types']['QueryArg'],
    user: User,
  ) => Endpoints[Name]['Types']['ResultType'] | Promise<Endpoints[Name]['Types']['ResultType']>;
};

/** Thrown by a handler to answer with the API's error shape. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: ErrorCode,
    message: string,
    details: Partial<ErrorBody> = {},
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.body = { ...details, code, message };
  }
}

export function findOrRefuse<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Refusal(404, 'not_found', 'We couldn’t find that');
  }
  return item;
}
