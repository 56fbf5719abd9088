// The schema of an app installation.
import { z } from 'zod';

export const deviceSchema = z
  .object({
    pushToken: z.string().regex(/^[!-~]{1,512}$/, {
      error: 'Must be 1 to 512 visible ASCII characters',
    }),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'Device' });

export type Device = z.infer<typeof deviceSchema>;
