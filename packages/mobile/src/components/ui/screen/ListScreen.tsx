import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/tokens";
import { type FrameProps, ScreenFrame } from "./ScreenFrame";

export const ROW_GAP = SPACE.md;

interface Props<Item> extends FrameProps {
  list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };
  /** Scrolls above the rows. */
  above?: ReactNode;
  /** Scrolls under the rows. */
  below?: ReactNode;
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A screen around a recycling list. */
export function ListScreen<Item>({ list, above, below, ...frame }: Props<Item>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {({ before, after, padding }) => (
        <FlashList
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Gap}
          {...list}
          contentContainerStyle={padding}
          ListHeaderComponent={
            <View style={Boolean(before || above) && styles.above}>
              {before}
              {above}
            </View>
          }
          ListFooterComponent={
            <View style={Boolean(below || after) && styles.below}>
              {below}
              {after}
            </View>
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  gap: { height: ROW_GAP },
  above: { gap: SPACE.md, paddingBottom: SPACE.md },
  below: { gap: SPACE.md, paddingTop: SPACE.md },
});
