import { useEffect, useState } from "react";
import type { ScrollViewProps } from "react-native";

/** A drag that another gesture takes over may never report its end. */
const LONGEST_DRAG_MS = 10_000;

type FingerHandlers = Pick<
  ScrollViewProps,
  "onTouchStart" | "onTouchEnd" | "onTouchCancel" | "onScrollBeginDrag" | "onScrollEndDrag"
>;

/**
 * Keeps a value as it was for as long as a finger is on the list, so that a tap lands on the row
 * that it was aimed at. A drag is followed apart, since the scroller may cancel the touch.
 */
export function useHeldUnderFinger<Value>(value: Value): [Value, FingerHandlers] {
  const [touched, setTouched] = useState<Value>();
  const [dragged, setDragged] = useState<Value>();
  const shown = touched ?? dragged ?? value;

  useEffect(() => {
    if (dragged === undefined) return undefined;
    const timer = setTimeout(() => setDragged(undefined), LONGEST_DRAG_MS);
    return () => clearTimeout(timer);
  }, [dragged]);

  return [
    shown,
    {
      onTouchStart: () => setTouched(shown),
      onTouchEnd: () => setTouched(undefined),
      onTouchCancel: () => setTouched(undefined),
      onScrollBeginDrag: () => setDragged(shown),
      onScrollEndDrag: () => setDragged(undefined),
    },
  ];
}
