// The saved places, and shortcuts to add Home and Work while they are missing.

import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { listMissingShortcuts } from '../../helpers/savedPlaces';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SavedPlace } from '../../services/types';
import { useTheme } from '../../theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SAVED_PLACE_ICONS } from '../placeIcons';
import { DeleteButton } from './DeleteButton';

type SavedPlaceListProps = {
  places: SavedPlace[];
  onAdd: (label: string) => void;
  onRename: (place: SavedPlace) => void;
  onDelete: (place: SavedPlace) => void;
};

export function SavedPlaceList({
  places,
  onAdd,
  onRename,
  onDelete,
}: SavedPlaceListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <ListGroup>
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={SAVED_PLACE_ICONS[place.kind]}
          iconTone="accent"
          title={place.label}
          subtitle={place.address}
          aria-label={t('profile.savedPlaces.renamePlace', {
            label: place.label,
            address: place.address,
          })}
          indicator={
            !isLargeText && <Pencil size={19} color={colors.secondaryText} />
          }
          onPress={() => onRename(place)}
          action={
            <DeleteButton
              label={t('profile.savedPlaces.deletePlace', {
                label: place.label,
              })}
              onPress={() => onDelete(place)}
            />
          }
        />
      ))}
      {listMissingShortcuts(places).map(kind => (
        <ListRow
          key={kind}
          icon={SAVED_PLACE_ICONS[kind]}
          iconTone="accent"
          title={t(`booking.shortcuts.add.${kind}`)}
          titleColor="accent"
          indicator={<Plus size={20} color={colors.accent} />}
          onPress={() => onAdd(t(`booking.shortcuts.label.${kind}`))}
        />
      ))}
    </ListGroup>
  );
}
