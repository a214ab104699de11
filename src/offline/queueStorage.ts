// Each user's queue is one JSON array. A write replaces only the element with its entry's ID, so
// elements that this release cannot parse stay for one that can.
import { array, is } from 'superstruct';
import type { KeyValueStorage } from '../services/DeviceServices';
import { parseJson } from '../utils/parseJson';
import { isFinished, queueEntrySchema, type QueueEntry } from './queueEntry';

const lastOperations = new WeakMap<KeyValueStorage, Promise<unknown>>();

/** Serializes the operations on `storage`, so that two read-modify-writes never interleave. */
function runExclusively<Result>(storage: KeyValueStorage, operation: () => Promise<Result>) {
  const result = (lastOperations.get(storage) ?? Promise.resolve()).then(operation, operation);
  lastOperations.set(storage, result);
  return result;
}

function getStorageKey(ownerId: string): string {
  return `checkInQueue/${ownerId}`;
}

function isQueueEntry(element: unknown): element is QueueEntry {
  return is(element, queueEntrySchema);
}

/** Text that is not a JSON array is preserved as one element. */
async function readElements(storage: KeyValueStorage, ownerId: string): Promise<unknown[]> {
  const text = await storage.getItem(getStorageKey(ownerId));
  return text === null ? [] : parseJson(text, array()) ?? [text];
}

export function readStoredEntries(storage: KeyValueStorage, ownerId: string) {
  return runExclusively(storage, async () =>
    (await readElements(storage, ownerId)).filter(isQueueEntry),
  );
}

/** Removes a finished entry and stores any other. It rejects without writing if the read fails. */
export function writeStoredEntry(storage: KeyValueStorage, entry: QueueEntry) {
  return runExclusively(storage, async () => {
    const elements = await readElements(storage, entry.ownerId);
    const others = elements.filter(element => !isQueueEntry(element) || element.id !== entry.id);
    await storage.setItem(
      getStorageKey(entry.ownerId),
      JSON.stringify(isFinished(entry) ? others : [...others, entry]),
    );
  });
}

export function removeStoredQueue(storage: KeyValueStorage, ownerId: string) {
  return runExclusively(storage, () => storage.removeItem(getStorageKey(ownerId)));
}
