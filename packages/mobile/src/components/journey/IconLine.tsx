import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon/Icon";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, SPACE } from "@/theme/tokens";

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  /** The icon says what the words don't, so it stays at large text. */
  keepsIcon?: boolean;
  spoken?: string;
  children: ReactNode;
}

/** An icon and the parts that flow after it. At large text the icon gives way to them. */
export function IconLine({
  icon,
  color = "secondary",
  keepsIcon,
  spoken,
  children,
}: Props): ReactNode {
  const { stacked } = useTheme();
  const glyph = <Icon icon={icon} size={17} color={color} />;
  const line = (
    <View style={styles.line}>
      {!stacked && <View style={styles.icon}>{glyph}</View>}
      <View style={styles.flow}>
        {stacked && keepsIcon && glyph}
        {children}
      </View>
    </View>
  );
  return spoken === undefined ? line : <Spoken as={spoken}>{line}</Spoken>;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACE.sm },
  icon: { paddingTop: 2 },
  flow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 6,
    rowGap: 2,
  },
});
