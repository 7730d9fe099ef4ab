import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { z } from 'zod';

/** Parses the route's parameters. Returns null when they are invalid, and the same object until they change. */
export function useLinkParams<Link>(schema: z.ZodType<Link>): Link | null {
  const serializedParams = JSON.stringify(useLocalSearchParams());
  return useMemo(
    () => schema.safeParse(JSON.parse(serializedParams)).data ?? null,
    [schema, serializedParams],
  );
}
