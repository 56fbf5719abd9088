// Tests the map view's camera, gestures and tiles as iOS and as Android.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { commands } from '../../../test/support/mapsMock';
import { describePlatform } from '../../../test/support/nativeTests';
import { createMapAdapter } from './createMapAdapter';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../test/support/mapsMock')
);

const map = createMapAdapter({
  tiles: { minZoom: 12, maxZoom: 17, bounds: [11.4, 48.4, 11.6, 48.6] },
  mapboxToken: 'pk.test',
  bundleUrl: 'file:///Ortolo.app/',
});
const center = { lat: 48.5, lng: 11.5 };
/** The view is two tiles wide, so it shows this many degrees at zoom 15. */
const WIDTH = 512;
const DEGREES_AT_ZOOM_15 = 720 / 2 ** 15;
const defaultProps = {
  camera: { center, zoom: 14 },
  isCameraAnimated: true,
  colorScheme: 'light',
  tileSource: 'bundled',
  backgroundColor: 'white',
  onPan: jest.fn(),
  onCameraIdle: jest.fn(),
  children: <View testID="route" />,
};

const getProps = name => screen.getByTestId(name).props;
const emitMapEvent = (name, ...values) =>
  act(async () => getProps('MapView')[name](...values));
const updateMap = props =>
  screen.rerender(<map.View {...defaultProps} {...props} />);

async function renderMap({ isReady = true, ...props } = {}) {
  render(<map.View {...defaultProps} {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: WIDTH, height: 800 } },
  });
  if (isReady) {
    await emitMapEvent('onMapReady');
  }
}

/** Returns `{ zoom, isAnimated }` of each camera command, in either form. */
function listCameraMoves() {
  return [
    ...commands.animateToRegion.mock.calls.map(([region, duration]) => ({
      zoom: 15 + Math.log2(DEGREES_AT_ZOOM_15 / region.longitudeDelta),
      isAnimated: duration > 0,
    })),
    ...['setCamera', 'animateCamera'].flatMap(name =>
      commands[name].mock.calls.map(([{ zoom }]) => ({
        zoom,
        isAnimated: name === 'animateCamera',
      }))
    ),
  ];
}

function emitPan() {
  return Platform.OS === 'ios'
    ? emitMapEvent('onPanDrag')
    : emitMapEvent('onRegionChangeStart', {}, { isGesture: true });
}

test('jumps to the latest camera once the map is ready', async () => {
  await renderMap({ isReady: false });
  updateMap({ camera: { center, zoom: 16 } });
  await emitMapEvent('onMapReady');
  expect(listCameraMoves()).toEqual([{ zoom: 16, isAnimated: false }]);
});

test.each([true, false])(
  'moves to a fractional zoom with isCameraAnimated = %s',
  async isAnimated => {
    await renderMap();
    updateMap({ camera: { center, zoom: 15.5 }, isCameraAnimated: isAnimated });
    expect(listCameraMoves()[1]).toEqual({
      zoom: expect.closeTo(15.5),
      isAnimated,
    });
  }
);

test('stays put when other props change', async () => {
  await renderMap();
  updateMap({ isCameraAnimated: false, colorScheme: 'dark' });
  expect(listCameraMoves()).toHaveLength(1);
});

test.each([
  [3, 12],
  [20, 17],
])('clamps zoom %d to the bundled level %d', async (zoom, expected) => {
  await renderMap({ camera: { center, zoom } });
  expect(listCameraMoves()[0].zoom).toBe(expected);
});

test("reports the view's centre and zoom at rest", async () => {
  commands.coordinateForPoint.mockImplementation(async ({ x }) => ({
    latitude: 48.5,
    longitude: 11.5 + (x / WIDTH - 0.5) * DEGREES_AT_ZOOM_15,
  }));
  await renderMap();
  await emitMapEvent('onRegionChangeComplete');
  expect(defaultProps.onCameraIdle).toHaveBeenCalledWith({ center, zoom: 15 });
});

test('reports a gesture once', async () => {
  await renderMap();
  await emitPan();
  await emitPan();
  expect(defaultProps.onPan).toHaveBeenCalledTimes(1);
});

test('reports a new gesture after the camera has moved', async () => {
  await renderMap();
  await emitPan();
  updateMap({ camera: { center, zoom: 15 } });
  await emitPan();
  expect(defaultProps.onPan).toHaveBeenCalledTimes(2);
});

test("mounts only Mapbox's tiles when they are the source", async () => {
  await renderMap({ tileSource: 'mapbox', colorScheme: 'dark' });
  expect(
    screen.getAllByTestId(/Tile$/).map(tiles => tiles.props.urlTemplate)
  ).toEqual([
    'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
  ]);
});

test.each([{ tileSource: 'mapbox' }, { colorScheme: 'dark' }])(
  'remounts the overlays above the tiles of %j',
  async props => {
    await renderMap();
    const route = screen.getByTestId('route');
    updateMap(props);
    expect(route).not.toBeOnTheScreen();
  }
);

describePlatform('ios', () => {
  test("replaces Apple's map with the app bundle's tiles", async () => {
    await renderMap();
    expect(getProps('UrlTile')).toMatchObject({
      urlTemplate: 'file:///Ortolo.app/tiles/light/{z}/{x}/{y}.png',
      maximumNativeZ: 17,
      shouldReplaceMapContent: true,
    });
  });

  test('limits gestures in 512-point zoom levels', async () => {
    await renderMap();
    expect(getProps('MapView')).toMatchObject({
      minZoomLevel: 11,
      maxZoomLevel: 16,
    });
  });
});

describePlatform('android', () => {
  test("replaces Google's map with the tiles in the assets", async () => {
    await renderMap();
    expect(getProps('MapView').mapType).toBe('none');
    expect(getProps('LocalTile')).toMatchObject({
      pathTemplate: 'tiles/light/{z}/{x}/{y}.png',
      useAssets: true,
    });
  });

  test('does not report a camera animation as a gesture', async () => {
    await renderMap();
    await emitMapEvent('onRegionChangeStart', {}, { isGesture: false });
    expect(defaultProps.onPan).not.toHaveBeenCalled();
  });
});
