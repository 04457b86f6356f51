import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text/Text";
import type { ShownName } from "@/lib/shownName";

interface Props extends ComponentProps<typeof Text> {
  name: Omit<ShownName, "spoken">;
}

/** A name in the rider's language, then as on the sign. The Japanese wraps whole where it can. */
export function TwoScripts({ name, ...text }: Props): ReactNode {
  return (
    <View style={styles.name}>
      <Text {...text}>{name.text}</Text>
      {name.japanese !== undefined && (
        <Text variant="caption" color="secondary" language="ja">
          {name.japanese}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "baseline",
    columnGap: 6,
    maxWidth: "100%",
  },
});
