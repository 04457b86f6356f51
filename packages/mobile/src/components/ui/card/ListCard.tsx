import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { SPACE } from "@/theme/tokens";
import { Card } from "./Card";

/** A card of rows, with a line between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
