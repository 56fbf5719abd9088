// How much of the app a vehicle position renders again.

import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FakeMap } from '../../../dev/stand-ins/FakeMap';
import {
  createApproachingRide,
  createOnBoardRide,
  createVehicle,
  getTimeIn,
} from '../../../test/support';
import {
  renderRideScreen,
  sendPosition,
} from '../../../test/support/rideScreen';

const NEXT_POSITION = {
  vehicle: createVehicle({ heading: 10, updatedAt: getTimeIn(0.1) }),
  pickupEta: getTimeIn(1),
  dropoffEta: getTimeIn(6),
};

/** An element gets a new props object whenever its parent renders. */
function collectProps() {
  return new Map(
    screen.UNSAFE_root.findAll(() => true).map(element => [
      element,
      element.props,
    ])
  );
}

/** Names the components that rendered although their parent did not. */
function listRenderRoots(previousProps) {
  const hasNewProps = element => previousProps.get(element) !== element.props;
  const roots = screen.UNSAFE_root.findAll(hasNewProps, { deep: false });
  return [...new Set(roots.map(({ parent }) => parent.type.name))].sort();
}

// RideCard is the ETA on Home, which stays mounted under the ride's screen.
test.each([
  [
    'approaching',
    createApproachingRide(),
    ['LiveVehicle', 'RideCard', 'RideHeader'],
  ],
  [
    'on board',
    createOnBoardRide(),
    ['LiveVehicle', 'OnBoardTimeline', 'RideCard', 'RideHeader'],
  ],
])(
  '%s, a position renders only the vehicle and the ETA',
  async (_phase, ride, expectedRoots) => {
    const { backend } = await renderRideScreen(ride, {
      routes: [
        { name: 'Tabs' },
        { name: 'ActiveRide', params: { rideId: ride.id } },
      ],
    });
    const previousProps = collectProps();
    await sendPosition(backend, NEXT_POSITION);
    expect(listRenderRoots(previousProps)).toEqual(expectedRoots);
  }
);

test('the Profiler sees a position commit the vehicle, its label and its route once', async () => {
  const handleRender = jest.fn();
  function profileOverlay(Overlay) {
    return function ProfiledOverlay(props) {
      return (
        <Profiler id={props.testID ?? 'unnamed'} onRender={handleRender}>
          <Overlay {...props} />
        </Profiler>
      );
    };
  }
  const { backend } = await renderRideScreen(createApproachingRide(), {
    arrange({ platform }) {
      platform.map = {
        ...FakeMap,
        Marker: profileOverlay(FakeMap.Marker),
        Polyline: profileOverlay(FakeMap.Polyline),
        Polygon: profileOverlay(FakeMap.Polygon),
      };
    },
  });
  handleRender.mockClear();

  await sendPosition(backend, NEXT_POSITION);

  expect(handleRender.mock.calls.map(([id]) => id)).toEqual([
    'ride-route',
    'vehicle-marker',
    'map-label',
  ]);
});
