// The bottom sheet without layout or gestures. Unlike the library's mock, it
// renders the background, which holds the map's controls.

export function FakeBottomSheet({ backgroundComponent: Background, children }) {
  return (
    <>
      <Background />
      {children}
    </>
  );
}
