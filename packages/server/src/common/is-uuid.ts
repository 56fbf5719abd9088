// Checks an id from a request, which PostgreSQL would reject with an error.
import { z } from 'zod';

const uuidSchema = z.uuid();

export function isUuid(id: string): boolean {
  return uuidSchema.safeParse(id).success;
}
