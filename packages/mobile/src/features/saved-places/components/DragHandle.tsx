import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/ui/icon/Icon";
import { SPACE } from "@/theme/tokens";
import { dropIndex } from "../lib/dropIndex";
import { changeDrag, draggedBy, useDrag } from "../store/dragStore";

interface Props {
  index: number;
  onDrop: (index: number) => void;
}

/** Hidden from the screen reader, which has "Move up" and "Move down". */
export function DragHandle({ index, onDrop }: Props): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    // Less than the list needs to start scrolling, so that the handle wins.
    .minDistance(2)
    .onBegin(({ absoluteY: startY }) =>
      useDrag.setState({
        drag: { from: index, heights: [], startY, fingerY: startY, scrolled: 0 },
      }),
    )
    .onUpdate(({ absoluteY }) => changeDrag({ fingerY: absoluteY }))
    .onEnd((_event, completed) => {
      const { drag } = useDrag.getState();
      if (completed && drag) onDrop(dropIndex(drag.heights, index, draggedBy(drag)));
    })
    .onFinalize(() => useDrag.setState({ drag: undefined }));

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon icon={GripVertical} color="secondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { padding: SPACE.md },
});
