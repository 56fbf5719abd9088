// The bottom sheet without layout or gestures. Unlike the library's mock, it
// renders the backdrop, which holds the map's controls.

import { useSharedValue } from 'react-native-reanimated';

export function FakeBottomSheet({ backdropComponent: Backdrop, children }) {
  const animatedPosition = useSharedValue(0);
  return (
    <>
      <Backdrop animatedPosition={animatedPosition} />
      {children}
    </>
  );
}
