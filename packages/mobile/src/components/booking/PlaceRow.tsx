// A place to choose, with its distance from a rider who is in the service area.

import { getDistanceM, isInsideArea } from '../../helpers/geometry';
import { useRiderLocation } from '../../hooks/booking/useRiderLocation';
import { useArea } from '../../hooks/useArea';
import { useFormatter } from '../../hooks/useFormatter';
import type { Coordinate } from '../../platform/map';
import { ListRow, type ListRowProps } from '../ListRow';

type PlaceRowProps = ListRowProps & {
  coordinate: Coordinate;
};

export function PlaceRow({ coordinate, ...props }: PlaceRowProps) {
  const { formatDistance } = useFormatter();
  const area = useArea();
  const { position } = useRiderLocation();
  const distance =
    position && isInsideArea(position, area)
      ? formatDistance(getDistanceM(position, coordinate))
      : null;
  return <ListRow iconTone="neutral" value={distance} {...props} />;
}
