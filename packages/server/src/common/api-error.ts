// The body of every error response, and the HTTP status of each error code.
import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  invalid_code: 401,
  not_found: 404,
  offer_expired: 409,
  ride_already_active: 409,
  booking_in_progress: 409,
  booking_refused: 409,
  cancellation_fee_changed: 409,
  ride_not_cancellable: 409,
  already_rated: 409,
  ride_not_completed: 409,
  rating_window_closed: 409,
  saved_place_limit_reached: 409,
  payment_method_limit_reached: 409,
  payload_too_large: 413,
  outside_service_area: 422,
  trip_too_short: 422,
  no_stop_nearby: 422,
  outside_service_hours: 422,
  no_walking_route: 422,
  declined: 422,
  payment_method_required: 422,
  profile_incomplete: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  dispatch_unavailable: 503,
  processor_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('For developers; the app translates `code`.'),
    fields: z.record(z.string(), z.string()).optional(),
    field: z.enum(['from', 'to']).optional(),
    rideId: z.uuid().optional(),
    reason: z
      .enum([
        'insufficient_funds',
        'card_expired',
        'card_declined',
        'invalid_card',
        'too_many_attempts',
        'too_many_codes',
      ])
      .optional(),
    feeCents: z.int().optional(),
    nextServiceAt: z.iso.datetime().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ApiError' });

export type ApiError = z.infer<typeof apiErrorSchema>;
