// The saved places that have a shortcut on Home.

import type { SavedPlace } from '../services/types';

const SHORTCUT_KINDS = ['home', 'work'] as const;

export type ShortcutKind = (typeof SHORTCUT_KINDS)[number];

export function listMissingShortcuts(places: SavedPlace[]): ShortcutKind[] {
  return SHORTCUT_KINDS.filter(
    kind => !places.some(place => place.kind === kind)
  );
}
