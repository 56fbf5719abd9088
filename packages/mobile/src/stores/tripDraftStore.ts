// The trip being planned. It outlives offer expiry, sign-in and adding a card.

import { createStore } from 'zustand';

import type { Coordinate } from '../platform/map';
import type { MobilityNeeds } from '../services/types';

export interface TripEnd extends Coordinate {
  name: string;
  /** The second line under `name`, such as the street of a named place. */
  detail: string | null;
}

export interface TripDraftState {
  /** Null stands for the current location. */
  origin: TripEnd | null;
  destination: TripEnd | null;
  passengers: number;
  /** Needs for this trip only; null uses those in the rider's profile. */
  mobilityNeeds: MobilityNeeds | null;
  updateDraft(changes: Partial<TripDraft>): void;
  resetDraft(): void;
}

type TripDraft = Omit<TripDraftState, 'updateDraft' | 'resetDraft'>;

const EMPTY_DRAFT: TripDraft = {
  origin: null,
  destination: null,
  passengers: 1,
  mobilityNeeds: null,
};

export function createTripDraftStore() {
  return createStore<TripDraftState>()(set => ({
    ...EMPTY_DRAFT,
    updateDraft: changes => set(changes),
    resetDraft: () => set(EMPTY_DRAFT),
  }));
}
