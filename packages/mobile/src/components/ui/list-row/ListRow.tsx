import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "../touchable/Touchable";

export interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  icon?: LucideIcon;
  /** Small, above the title. */
  eyebrow?: string;
  title: ReactNode;
  /** Small, after the title. It moves whole to the next line when it doesn't fit. */
  aside?: string;
  /** Small, under the title. */
  detail?: ReactNode;
  /** Shows where a tap leads: a chevron, or an arrow out of the app. */
  hint?: LucideIcon;
  /** Buttons of their own, beside the row's. */
  actions?: ReactNode;
}

export function ListRow({
  icon,
  eyebrow,
  title,
  aside,
  detail,
  hint,
  actions,
  ...props
}: ListRowProps): ReactNode {
  const { stacked } = useTheme();
  const styles = useStyles();
  return (
    <View style={!stacked && styles.beside}>
      <Touchable {...props} style={[styles.row, !stacked && styles.grow]}>
        {icon && !stacked && (
          <View style={styles.tile}>
            <Icon icon={icon} size={18} color={props.disabled ? "secondary" : "primary"} />
          </View>
        )}
        <View style={styles.grow}>
          {eyebrow !== undefined && (
            <Text variant="caption" color="secondary">
              {eyebrow}
            </Text>
          )}
          <View style={styles.titles}>
            <Text weight="bold" color={props.disabled ? "secondary" : "text"}>
              {title}
            </Text>
            {aside !== undefined && <Text variant="caption">{aside}</Text>}
          </View>
          {detail !== undefined && (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {hint && !stacked && <Icon icon={hint} color="secondary" />}
      </Touchable>
      {actions && (
        <View style={[styles.beside, stacked ? styles.under : styles.after]}>{actions}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  beside: { flexDirection: "row", alignItems: "center" },
  // Lines the last icon up with the card's edge, which its padding would keep it from.
  after: { marginRight: -SPACE.md },
  titles: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  under: { justifyContent: "flex-end", marginTop: -SPACE.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: 10 },
  grow: { flex: 1 },
  tile: { padding: 9, borderRadius: RADIUS.tile, backgroundColor: colors.tint },
}));
