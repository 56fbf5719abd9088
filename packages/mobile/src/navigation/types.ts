// The screens and their parameters.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Offer } from '../services/types';
import type { TripEnd } from '../stores/tripDraftStore';

/** What a chosen place is for. `label` prefills a saved place's name. */
export type PlacePurpose =
  | { purpose: 'origin' | 'destination' }
  | { purpose: 'savedPlace'; label?: string };

export type TabParamList = {
  Home: undefined;
  Trips: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  CompleteProfile: undefined;
  Legal: { page: 'terms' | 'privacy' | 'imprint' | 'credits' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddressSearch: PlacePurpose;
  PinDrop: PlacePurpose;
  Offers: undefined;
  PaymentConfirm: { offer: Offer; originAddress: string; destAddress: string };
  AddCard: undefined;

  ActiveRide: { rideId: string };
  Rating: { rideId: string };
  TripDetail: { rideId: string };

  EditProfile: undefined;
  SavedPlaces: undefined;
  AddSavedPlace: { place: TripEnd; label?: string };
  PaymentMethods: undefined;
  MobilityNeeds: undefined;
  Language: undefined;
  Notifications: undefined;
  Appearance: undefined;
  Help: undefined;
  AccountData: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
