import { v4 as createUuid } from 'uuid';
import type { SupportRequest } from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

export function createSupportResource(core: CoreRecords) {
  const requests: SupportRequest[] = [];

  function addRequest(overrides: Partial<SupportRequest> = {}): SupportRequest {
    const sender = core.users.find(user => user.id === overrides.userId);
    const request: SupportRequest = {
      id: createUuid(),
      email: sender?.email ?? 'walt@example.com',
      displayName: sender?.displayName,
      topic: 'prize',
      message: 'Do the shirts run small?',
      appVersion: '1.0.0 (1)',
      status: 'open',
      createdAt: new Date().toISOString(),
      replies: [],
      ...overrides,
    };
    requests.push(request);
    return request;
  }

  const handlers: Handlers = {
    createSupportRequest: ({ body }, user) =>
      requests.find(({ id }) => id === body.id) ?? addRequest({ ...body, userId: user?.id }),
    listSupportRequests: (_args, user) => ({
      items: requests.filter(({ userId }) => userId === user.id),
    }),
    getSupportRequest: ({ id }) => findOrRefuse(requests, id),
    listSupportInbox: ({ status }) => ({
      items: requests.filter(request => request.status === status),
    }),
    setSupportStatus: ({ id, body }) => Object.assign(findOrRefuse(requests, id), body),
    createSupportReply({ id, body }) {
      const request = findOrRefuse(requests, id);
      request.replies.push({
        id: createUuid(),
        message: body.message,
        createdAt: new Date().toISOString(),
      });
      if (body.closesRequest) {
        request.status = 'closed';
      }
      return request;
    },
  };
  return { handlers, requests, addRequest };
}
