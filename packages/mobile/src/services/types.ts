// Short names for the types generated from the server's OpenAPI file.

import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type ApiErrorBody = Schemas['ApiError'];
export type ApiErrorCode = ApiErrorBody['code'];
export type LegalTexts = Schemas['LegalTexts'];
export type MobilityNeeds = Schemas['MobilityNeeds'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type Offer = Schemas['Offer'];
export type Payment = Schemas['Payment'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type Place = Schemas['Place'];
export type PositionMessage = Schemas['PositionMessage'];
export type Rating = Schemas['Rating'];
export type Receipt = Schemas['Receipt'];
export type Ride = Schemas['Ride'];
export type RideEvent = Schemas['RideEvent'];
export type RideStreamMessage = Schemas['RideStreamMessage'];
export type SavedPlace = Schemas['SavedPlace'];
export type ServiceArea = Schemas['ServiceArea'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
export type Vehicle = Schemas['Vehicle'];
export type VirtualStop = Schemas['VirtualStop'];
export type WalkingRoute = Schemas['WalkingRoute'];
export type WalkingStep = Schemas['WalkingStep'];

export type Language = User['language'];

type JsonBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

export type BookingRequest = JsonBody<paths['/rides']['post']>;
export type CardInput = JsonBody<paths['/payment-methods']['post']>;
export type DeviceInput = JsonBody<paths['/devices']['put']>;
export type RatingInput = JsonBody<paths['/rides/{id}/rating']['post']>;
export type SavedPlaceInput = JsonBody<paths['/saved-places']['post']>;
export type UserChanges = JsonBody<paths['/me']['patch']>;
