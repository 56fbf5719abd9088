export function useBookingRecovery() {}
