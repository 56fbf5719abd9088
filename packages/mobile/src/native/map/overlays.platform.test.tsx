// Tests markers and lines as iOS and as Android.

import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { commands } from '../../../test/support/mapsMock';
import { describePlatform } from '../../../test/support/nativeTests';
import { GLIDE_INTERVAL_MS, TURN_DURATION_MS } from './markerMotion';
import { NativeMarker } from './NativeMarker';
import { NativePolygon, NativePolyline } from './nativeShapes';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../test/support/mapsMock')
);
jest.useFakeTimers();

const getProps = name => screen.getByTestId(name).props;
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

function Vehicle({ lat = 48, ...props }) {
  return (
    <NativeMarker
      coordinate={{ lat, lng: 11 }}
      width={40}
      height={50}
      appearanceKey="live"
      zIndex={1}
      isAnimated
      {...props}
    >
      <View />
    </NativeMarker>
  );
}

function listGlideLatitudes() {
  return commands.animateMarkerToCoordinate.mock.calls.map(
    ([{ latitude }]) => latitude
  );
}

/** Android rotates the marker, and iOS the view inside it. */
function getRotation() {
  if (Platform.OS === 'android') {
    return getProps('Marker').rotation;
  }
  const { style } = getProps('Marker').children.props.children.props;
  return parseFloat(StyleSheet.flatten(style).transform[0].rotate);
}

function renderDottedLine() {
  render(<NativePolyline coordinates={[]} width={4} isDotted />);
}

test('glides for a whole number of seconds', () => {
  render(<Vehicle />).rerender(<Vehicle lat={49} />);
  expect(commands.animateMarkerToCoordinate.mock.calls).toEqual([
    [{ latitude: 49, longitude: 11 }, 4000],
  ]);
});

test('changes the coordinate prop only after the glide', () => {
  render(<Vehicle />).rerender(<Vehicle lat={49} />);
  expect(getProps('Marker').coordinate.latitude).toBe(48);
  advanceTime(GLIDE_INTERVAL_MS);
  expect(getProps('Marker').coordinate.latitude).toBe(49);
});

test('glides to the newest coordinate after a running glide', () => {
  render(<Vehicle />);
  [49, 50, 51].forEach(lat => screen.rerender(<Vehicle lat={lat} />));
  advanceTime(GLIDE_INTERVAL_MS);
  expect(listGlideLatitudes()).toEqual([49, 51]);
});

test('jumps when it is not animated', () => {
  render(<Vehicle />).rerender(<Vehicle lat={49} isAnimated={false} />);
  expect(getProps('Marker').coordinate.latitude).toBe(49);
  expect(listGlideLatitudes()).toEqual([]);
});

test('turns the shorter way across north', () => {
  render(<Vehicle heading={350} />).rerender(<Vehicle heading={10} />);
  advanceTime(TURN_DURATION_MS * 2);
  expect(getRotation()).toBe(370);
});

test('redraws when its appearance changes, but not when it moves', () => {
  render(<Vehicle />);
  commands.redraw.mockClear();
  screen.rerender(<Vehicle lat={49} />);
  screen.rerender(<Vehicle lat={49} appearanceKey="delayed" />);
  expect(commands.redraw).toHaveBeenCalledTimes(1);
});

test("converts a polygon's holes", () => {
  render(<NativePolygon outline={[]} holes={[[{ lat: 48, lng: 11 }]]} />);
  expect(getProps('Polygon').holes).toEqual([
    [{ latitude: 48, longitude: 11 }],
  ]);
});

describePlatform('ios', () => {
  test('anchors a pin at its tip with an offset', () => {
    render(<Vehicle anchor="bottom" />);
    expect(getProps('Marker').centerOffset).toEqual({ x: 0, y: -25 });
  });

  test('spaces dots in points, including their caps', () => {
    renderDottedLine();
    expect(getProps('Polyline').lineDashPattern[1]).toBe(8);
  });
});

describePlatform('android', () => {
  test('anchors a pin at its tip', () => {
    render(<Vehicle anchor="bottom" />);
    expect(getProps('Marker').anchor).toEqual({ x: 0.5, y: 1 });
  });

  test('spaces dots in pixels', () => {
    renderDottedLine();
    expect(getProps('Polyline').lineDashPattern[1]).toBe(4 * PixelRatio.get());
  });
});
