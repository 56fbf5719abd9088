// The dispatch stand-in's vehicles, and which of them suit a rider.
import type { Language } from '../../../src/common/language.js';
import type { MobilityNeeds } from '../../../src/common/mobility-needs.js';

export interface FleetVehicle {
  id: string;
  plate: string;
  descriptions: Record<Language, string>;
  hasWheelchairAccess: boolean;
  childSeatCount: number;
}

// No vehicle has both wheelchair access and two child seats.
const FLEET: FleetVehicle[] = [
  {
    id: 'vehicle-1',
    plate: 'AUB-OR 214E',
    descriptions: { de: 'Blauer Mercedes eVito', en: 'Blue Mercedes eVito' },
    hasWheelchairAccess: false,
    childSeatCount: 1,
  },
  {
    id: 'vehicle-2',
    plate: 'AUB-OR 308E',
    descriptions: { de: 'Blauer VW ID. Buzz', en: 'Blue VW ID. Buzz' },
    hasWheelchairAccess: false,
    childSeatCount: 2,
  },
  {
    id: 'vehicle-3',
    plate: 'AUB-OR 451',
    descriptions: {
      de: 'Blauer Sprinter mit Rampe',
      en: 'Blue Sprinter with ramp',
    },
    hasWheelchairAccess: true,
    childSeatCount: 1,
  },
  {
    id: 'vehicle-4',
    plate: 'AUB-OR 572',
    descriptions: {
      de: 'Grauer VW Crafter mit Lift',
      en: 'Grey VW Crafter with lift',
    },
    hasWheelchairAccess: true,
    childSeatCount: 0,
  },
];

export function findSuitableVehicles(needs: MobilityNeeds): FleetVehicle[] {
  return FLEET.filter(
    vehicle =>
      (vehicle.hasWheelchairAccess || !needs.requiresWheelchairAccess) &&
      vehicle.childSeatCount >= needs.childSeatCount
  );
}
