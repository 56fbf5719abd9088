// Makes a marker glide to its next coordinate and turn to its next heading.

import { useEffect, useRef, useState, type RefObject } from 'react';
import { Animated } from 'react-native';
import type { MapMarker } from 'react-native-maps';

import type { Coordinate } from '../../platform/map';
import { toLatLng } from './mapGeometry';

/** Whole seconds, as iOS truncates it, and less than the 5 s between updates. */
export const GLIDE_DURATION_MS = 4000;
/** iOS drops a call during an animation, so the next one starts a bit later. */
export const GLIDE_INTERVAL_MS = GLIDE_DURATION_MS + 100;
export const TURN_DURATION_MS = 600;

/**
 * Returns the value of the marker's `coordinate` prop. A change of that prop
 * is a jump, so it follows only when the glide has ended.
 */
export function useGlide(
  markerRef: RefObject<MapMarker | null>,
  coordinate: Coordinate,
  isAnimated: boolean
): Coordinate {
  const [{ start, end }, setGlide] = useState({
    start: coordinate,
    end: coordinate,
  });

  const hasMoved = coordinate.lat !== end.lat || coordinate.lng !== end.lng;
  if (hasMoved && !isAnimated) {
    setGlide({ start: coordinate, end: coordinate });
  } else if (hasMoved && start === end) {
    setGlide({ start, end: coordinate });
  }

  useEffect(() => {
    if (start === end) {
      return;
    }
    markerRef.current?.animateMarkerToCoordinate(
      toLatLng(end),
      GLIDE_DURATION_MS
    );
    const timer = setTimeout(
      () => setGlide({ start: end, end }),
      GLIDE_INTERVAL_MS
    );
    return () => clearTimeout(timer);
  }, [markerRef, start, end]);

  return start;
}

/** Returns the rotation in degrees, which takes the shorter way to `heading`. */
export function useTurn(heading: number, isAnimated: boolean): number {
  const [rotation, setRotation] = useState(heading);
  const latestRotation = useRef(heading);

  useEffect(() => {
    const from = latestRotation.current;
    const angle = ((((heading - from) % 360) + 540) % 360) - 180;
    if (angle === 0) {
      return;
    }
    const animatedRotation = new Animated.Value(from);
    animatedRotation.addListener(({ value }) => {
      latestRotation.current = value;
      setRotation(value);
    });
    const animation = Animated.timing(animatedRotation, {
      toValue: from + angle,
      duration: isAnimated ? TURN_DURATION_MS : 0,
      // The native driver cannot set a marker's `rotation` prop.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [heading, isAnimated]);

  return rotation;
}
