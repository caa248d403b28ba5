import { hashKey } from '@tanstack/react-query';

const canonicalJsonCache = new WeakMap<object, string>();

/** Sorts keys and drops null fields, since the server preserves neither key order nor null versus absent. */
function getCanonicalJson(content: object): string {
  const json =
    canonicalJsonCache.get(content) ??
    hashKey([JSON.parse(JSON.stringify(content, (_key, value: unknown) => value ?? undefined))]);
  canonicalJsonCache.set(content, json);
  return json;
}

export function hasSameContent(first: object | null, second: object | null): boolean {
  return first === null || second === null ? first === second : getCanonicalJson(first) === getCanonicalJson(second);
}
