// The trip being planned. It outlives offer expiry, sign-in and adding a card.

import { createStore } from 'zustand';

import type { Coordinate } from '../platform/map';
import type { MobilityNeeds } from '../services/types';

export interface TripEnd extends Coordinate {
  name: string;
  /** The second line under `name`, such as the street of a named place. */
  detail: string | null;
}

export type TripEndRole = 'origin' | 'destination';

/** Null until the rider has chosen. */
export type DraftEnd = TripEnd | 'currentLocation' | null;

export interface TripDraft {
  origin: DraftEnd;
  destination: DraftEnd;
  passengers: number;
  /** Needs for this trip only; null uses those in the rider's profile. */
  mobilityNeeds: MobilityNeeds | null;
  /** The card for this trip only; null uses the default card. */
  paymentMethodId: string | null;
}

export interface TripDraftState extends TripDraft {
  /** Increases whenever the offers on hand can no longer be booked. */
  offerRevision: number;
  /** Whether the rider is to be told that expired offers were replaced. */
  haveOffersExpired: boolean;
  updateDraft(changes: Partial<TripDraft>): void;
  swapEnds(): void;
  resetDraft(): void;
  discardOffers(cause: 'expired' | 'refused'): void;
  acknowledgeExpiry(): void;
}

const EMPTY_DRAFT: TripDraft = {
  origin: 'currentLocation',
  destination: null,
  passengers: 1,
  mobilityNeeds: null,
  paymentMethodId: null,
};

export function createTripDraftStore() {
  return createStore<TripDraftState>()((set, get) => ({
    ...EMPTY_DRAFT,
    offerRevision: 0,
    haveOffersExpired: false,
    updateDraft: changes => set({ ...changes, haveOffersExpired: false }),
    swapEnds() {
      const { origin, destination, updateDraft } = get();
      updateDraft({ origin: destination, destination: origin });
    },
    resetDraft: () => get().updateDraft(EMPTY_DRAFT),
    discardOffers: cause =>
      set({
        offerRevision: get().offerRevision + 1,
        haveOffersExpired: cause === 'expired',
      }),
    acknowledgeExpiry: () => set({ haveOffersExpired: false }),
  }));
}
