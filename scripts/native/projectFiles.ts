import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readJson<Value>(path: string): Value {
  return JSON.parse(readText(path));
}

/** Each element becomes an array of objects whose properties are its attributes and children. */
export function readXml<Document>(path: string): Document {
  const text = readText(path);
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(`${path}:${validation.err.line}: ${validation.err.msg}`);
  }
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(text);
}

/** Lists the paths under `directory`, at any depth, that match `pattern`. */
export function listPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
}

export function assertFileExists(path: string) {
  assert(existsSync(path), `${path} is referenced but does not exist`);
}

/** Returns the first capture group of each match of `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
