import { useRef } from 'react';
import { useServices } from '../services/ServicesContext';

/**
 * Returns a function that adds a client `id` to a request body. The same body gets the same ID as in
 * the previous call, so a retry after a lost response creates no duplicate.
 */
export function useIdempotentBody() {
  const { createUuid } = useServices();
  const previous = useRef<{ id: string; bodyJson: string }>(undefined);
  return function addClientId<Body extends object>(body: Body) {
    const bodyJson = JSON.stringify(body);
    if (previous.current?.bodyJson !== bodyJson) {
      previous.current = { id: createUuid(), bodyJson };
    }
    return { ...body, id: previous.current.id };
  };
}
