import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

/** Returns the route's parameters, or null where they do not satisfy `schema`, as a deep link's may not. */
export function useRouteParams<T>(schema: v.GenericSchema<unknown, T>): T | null {
  const result = v.safeParse(schema, useLocalSearchParams());
  return result.success ? result.output : null;
}
