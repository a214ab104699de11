import { is, type Struct } from 'superstruct';

/** Returns undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Value, Schema>(
  text: string | null,
  schema: Struct<Value, Schema>,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(text ?? '');
    return is(value, schema) ? value : undefined;
  } catch {
    return undefined;
  }
}
