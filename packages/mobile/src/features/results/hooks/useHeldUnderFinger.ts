import { useState } from "react";
import type { ScrollViewProps } from "react-native";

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
