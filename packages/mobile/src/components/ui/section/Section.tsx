import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { Text } from "../text/Text";

interface Props {
  title: string;
  /** A plain button at the end of the heading's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <Text weight="bold" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
    minHeight: TOUCH_TARGET,
  },
  content: { gap: SPACE.md },
});
