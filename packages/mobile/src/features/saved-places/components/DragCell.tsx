import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { dropIndex, makesWay } from "../lib/dropIndex";
import { draggedBy, useDrag } from "../store/dragStore";

const MAKE_WAY_MS = 160;

/** A list cell that follows the finger, or slides aside for the one that does. */
export function DragCell({
  index,
  style,
  children,
  ...cell
}: ViewProps & { index: number }): ReactNode {
  const reducedMotion = useReducedMotion();
  const from = useDrag(({ drag }) => drag?.from);
  const offset = useDrag(({ drag }) => {
    if (!drag) return 0;
    if (index === drag.from) return draggedBy(drag);
    const to = dropIndex(drag.heights, drag.from, draggedBy(drag));
    return makesWay(index, drag.from, to) * (drag.heights[drag.from] ?? 0);
  });
  // On the drop the list itself puts each row in its new place, so nothing slides then.
  const slides = from !== undefined && from !== index && !reducedMotion;

  return (
    <View {...cell} style={[style, from === index && styles.lifted]}>
      <Animated.View
        style={{
          transform: [{ translateY: offset }],
          transitionProperty: "transform",
          transitionDuration: slides ? MAKE_WAY_MS : 0,
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { zIndex: 1, opacity: 0.92 },
});
