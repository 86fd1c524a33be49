import { z } from 'zod';

import type { UnreadableReason } from '@/src/services/planStore';
import type { KeyValueStore } from '@/src/services/storage';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'cueline:';

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export type DecodedRecord<Value> =
  { readonly status: 'readable'; readonly value: Value } | { readonly status: UnreadableReason };

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

export function decodeRecord<Value>(schema: z.ZodType<Value>, json: string): DecodedRecord<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    if (version > FORMAT_VERSION) return { status: 'newer_version' };
    return { status: 'readable', value: schema.parse(data) };
  } catch {
    return { status: 'damaged' };
  }
}

/** One versioned, schema-checked value. */
interface StoredRecord<Value> {
  /** Resolves to null if the record does not exist. */
  read(): Promise<DecodedRecord<Value> | null>;
  /** Rejects a value that `read` would report as damaged. */
  write(value: Value): Promise<void>;
  delete(): Promise<void>;
}

export function openRecord<Value>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodType<Value>,
): StoredRecord<Value> {
  const key = KEY_PREFIX + name;
  return {
    async read() {
      const json = await store.getItem(key);
      return json === null ? null : decodeRecord(schema, json);
    },
    write: async (value) => store.setItem(key, encodeRecord(schema.parse(value))),
    delete: () => store.removeItem(key),
  };
}

/** Records of one type, stored separately so that a damaged one does not affect the others. */
interface RecordCollection<Value> {
  open(id: string): StoredRecord<Value>;
  readAll(): Promise<({ readonly id: string } & DecodedRecord<Value>)[]>;
}

export function openCollection<Value>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodType<Value>,
): RecordCollection<Value> {
  const prefix = `${KEY_PREFIX}${name}:`;
  return {
    open: (id) => openRecord(store, `${name}:${id}`, schema),
    async readAll() {
      const entries = await store.multiGet(await listKeys(store, prefix));
      return entries.flatMap(([key, json]) =>
        json === null ? [] : { id: key.slice(prefix.length), ...decodeRecord(schema, json) },
      );
    },
  };
}

/** Deletes every record of the app, except the single records named in `retainedNames`. */
export async function deleteAllRecords(
  store: KeyValueStore,
  retainedNames: readonly string[],
): Promise<void> {
  for (const key of await listKeys(store, KEY_PREFIX)) {
    if (!retainedNames.includes(key.slice(KEY_PREFIX.length))) await store.removeItem(key);
  }
}

async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
