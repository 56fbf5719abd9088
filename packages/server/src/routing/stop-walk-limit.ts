// The longest walk between a rider's address and a stop. Offers and stop
// placement share it.
export const MAX_STOP_WALK_M = 1000;
