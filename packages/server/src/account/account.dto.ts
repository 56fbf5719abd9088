// The schema of a rider's data export.
import { z } from 'zod';
import { deviceSchema } from '../devices/devices.dto.js';
import { paymentMethodSchema } from '../payments/payment-methods.dto.js';
import { receiptSchema } from '../payments/receipts.dto.js';
import { rideSchema } from '../rides/rides.dto.js';
import { savedPlaceSchema } from '../saved-places/saved-places.dto.js';
import { userSchema } from '../users/users.dto.js';

export const accountExportSchema = z
  .object({
    exportedAt: z.iso.datetime(),
    user: userSchema,
    savedPlaces: z.array(savedPlaceSchema),
    paymentMethods: z.array(paymentMethodSchema),
    rides: z.array(rideSchema),
    receipts: z.array(receiptSchema),
    devices: z.array(deviceSchema),
    sessions: z.array(
      z.object({ createdAt: z.iso.datetime(), expiresAt: z.iso.datetime() })
    ),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
