// Collects the `states` export of every file under states/.

import type { GalleryState } from './types';

const statesByFile = import.meta.glob<GalleryState[]>('./states/*.ts', {
  eager: true,
  import: 'states',
});

export const STATE_GROUPS = Object.entries(statesByFile).map(
  ([filePath, states]) => ({
    name: filePath.replace(/^.*\/|\.ts$/g, ''),
    states,
  })
);

export const STATES = STATE_GROUPS.flatMap(group => group.states);

export function getState(id: string): GalleryState {
  const [state, ...duplicates] = STATES.filter(entry => entry.id === id);
  if (!state || duplicates.length > 0) {
    throw new Error(`Expected exactly one gallery state with the id "${id}".`);
  }
  return state;
}
