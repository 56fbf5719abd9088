// The icon of each kind of place.

import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import BusFront from 'lucide-react-native/icons/bus-front';
import Church from 'lucide-react-native/icons/church';
import Cross from 'lucide-react-native/icons/cross';
import Drama from 'lucide-react-native/icons/drama';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Place, SavedPlace } from '../services/types';

export const SAVED_PLACE_ICONS: Record<SavedPlace['kind'], LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Bookmark,
};

const KIND_ICONS: Record<Place['kind'], LucideIcon> = {
  address: MapPin,
  street: Signpost,
  stop: BusFront,
  station: TrainFront,
  poi: MapPin,
  locality: Building2,
};

const CATEGORY_ICONS: Record<NonNullable<Place['category']>, LucideIcon> = {
  health: Cross,
  food: Utensils,
  shop: ShoppingBag,
  education: GraduationCap,
  leisure: Trees,
  culture: Drama,
  worship: Church,
  public: Landmark,
  lodging: BedDouble,
  other: MapPin,
};

export function getPlaceIcon({ kind, category }: Place): LucideIcon {
  return category ? CATEGORY_ICONS[category] : KIND_ICONS[kind];
}
