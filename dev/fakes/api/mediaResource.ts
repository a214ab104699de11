import { v4 as createUuid } from 'uuid';
import type { Handlers } from './handlerTypes';

export function createMediaResource() {
  const handlers: Handlers = {
    uploadMedia: () => ({ url: `https://api.example.com/media/${createUuid()}` }),
  };
  return { handlers };
}
