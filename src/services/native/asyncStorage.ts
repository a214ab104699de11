// Android cannot read a row above 2 MB, so a long value is split across rows. The chunks get new
// keys and the row that lists them is written last: an interrupted write keeps the previous value.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { array, object, string, union } from 'superstruct';
import { parseJson } from '../../utils/parseJson';
import type { KeyValueStorage } from '../DeviceServices';
import { createSerialExecutor, type SerialExecutor } from './serialExecutor';

/** In UTF-16 code units. One takes at most 6 bytes, as a JSON escape. */
const maxChunkLength = 250_000;
const rowSchema = union([object({ value: string() }), object({ chunkKeys: array(string()) })]);

export function createKeyValueStorage(createUuid: () => string): KeyValueStorage {
  const database = createAsyncStorage('brewery-check');
  // The native module can finish calls out of order, so each key's operations are serialized.
  const executorsByKey: Record<string, SerialExecutor> = {};

  function runSerially<Result>(key: string, task: () => Promise<Result>) {
    executorsByKey[key] ??= createSerialExecutor();
    return executorsByKey[key](task);
  }

  async function readValue(key: string) {
    const row = parseJson(await database.getItem(key), rowSchema);
    if (!row) {
      return null;
    }
    if ('value' in row) {
      return row.value;
    }
    const chunks = await Promise.all(row.chunkKeys.map(chunkKey => database.getItem(chunkKey)));
    if (chunks.includes(null)) {
      throw new Error(`A chunk of key=${key} is missing`);
    }
    return chunks.join('');
  }

  async function writeValue(key: string, value: string) {
    const isChunked = value.length > maxChunkLength;
    const chunkKeys = isChunked ? await writeChunks(key, value) : [];
    await database.setItem(key, JSON.stringify(isChunked ? { chunkKeys } : { value }));
    // The value is committed. After a failure here, the next write removes the stale chunks.
    await removeStaleChunks(key, chunkKeys).catch(() => {});
  }

  async function writeChunks(key: string, value: string) {
    const chunkKeys = [];
    for (const chunk of splitIntoChunks(value)) {
      const chunkKey = getChunkKeyPrefix(key) + createUuid();
      await database.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    return chunkKeys;
  }

  async function removeValue(key: string) {
    await database.removeItem(key);
    await removeStaleChunks(key, []);
  }

  async function removeStaleChunks(key: string, currentChunkKeys: string[]) {
    const staleKeys = (await database.getAllKeys())
      .filter(storedKey => storedKey.startsWith(getChunkKeyPrefix(key)))
      .filter(chunkKey => !currentChunkKeys.includes(chunkKey));
    if (staleKeys.length > 0) {
      await database.removeMany(staleKeys);
    }
  }

  return {
    getItem: key => runSerially(key, () => readValue(key)),
    setItem: (key, value) => runSerially(key, () => writeValue(key, value)),
    removeItem: key => runSerially(key, () => removeValue(key)),
  };
}

function getChunkKeyPrefix(key: string): string {
  return `${key}#chunk/`;
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + maxChunkLength;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (/[\uDC00-\uDFFF]/.test(value.charAt(endIndex))) {
      endIndex -= 1;
    }
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
