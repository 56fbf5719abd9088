// Whether shuttles are running, as far as the cached area can tell.

import { MINUTE_MS, toTimestamp } from '../../helpers/time';
import { useArea } from '../useArea';
import { useServerTime } from '../useServerTime';

/** Null once the status has outlived the opening or closing that it names. */
export function useServiceStatus() {
  const { serviceStatus } = useArea();
  const now = useServerTime(MINUTE_MS);
  const changesAt = serviceStatus.isOpen
    ? serviceStatus.closesAt
    : serviceStatus.nextServiceAt;
  return changesAt && toTimestamp(changesAt) < now ? null : serviceStatus;
}
