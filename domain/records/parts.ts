import type { MergeRules } from './mergeRules';
import type { Fields } from './records';

/** A record cut into what can be edited alone: each field, and each item of a list by id. */
export type Parts = Map<string, unknown>;

type Item = string | { id: string };

export function toParts(fields: Fields, { byId = [] }: MergeRules): Parts {
  const parts: Parts = new Map();
  for (const [name, value] of Object.entries(fields)) {
    if (byId.includes(name)) {
      parts.set(name, []);
      for (const item of value as Item[]) {
        parts.set(`${name}/${typeof item === 'string' ? item : item.id}`, item);
      }
    } else {
      parts.set(name, value);
    }
  }
  return parts;
}

export function fromParts(parts: Parts): Fields {
  const fields: Fields = {};
  const lists: Record<string, unknown[]> = {};
  for (const [path, value] of parts) {
    const [name = path, itemId] = path.split('/');
    if (itemId === undefined) {
      fields[name] = value;
    } else {
      (lists[name] ??= []).push(value);
    }
  }
  return { ...fields, ...lists };
}

export function pathsOf(one: Parts, other: Parts): string[] {
  return [...new Set([...one.keys(), ...other.keys()])];
}
