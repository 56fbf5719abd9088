// A boolean query parameter, such as `?stepFree=true`. It is false if absent.
import { z } from 'zod';

export const booleanQuerySchema = z
  .stringbool()
  // Without this, OpenAPI and the app's generated types would say `string`.
  .meta({ type: 'boolean' })
  .default(false);
