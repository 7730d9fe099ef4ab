import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
function parseRecord<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Resolves to null for an absent or unreadable record. Rejects when the storage itself fails. */
export async function readRecord<Value>(schema: z.ZodType<Value>, key: string): Promise<Value | null> {
  return parseRecord(schema, await AsyncStorage.getItem(key));
}

/** Reads every record whose key starts with `keyPrefix`. `value` is null for an unreadable one. */
export async function readRecords<Value>(schema: z.ZodType<Value>, keyPrefix: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.map(([key, text]) => ({
    id: key.slice(keyPrefix.length),
    value: parseRecord(schema, text),
  }));
}

export function writeRecord<Value extends { formatVersion: number }>(
  key: string,
  value: Value,
): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function deleteRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
