// Replaces react-native-maps with host elements that record their commands.

import { createElement, useImperativeHandle } from 'react';

export const commands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  coordinateForPoint: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
  redraw: jest.fn(),
};

function createHostComponent(name) {
  return function HostComponent({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return createElement(name, { ...props, testID: name });
  };
}

export default createHostComponent('MapView');
export const Circle = createHostComponent('Circle');
export const LocalTile = createHostComponent('LocalTile');
export const Marker = createHostComponent('Marker');
export const Polygon = createHostComponent('Polygon');
export const Polyline = createHostComponent('Polyline');
export const UrlTile = createHostComponent('UrlTile');
