import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`; `size` is null until the view has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen can report a zero size, which would discard its layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, onLayout];
}
