import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import type { ColorName } from "@/theme/tokens";

/** Icons grow with the text only so far: past this they would crowd out the words. */
const MAX_GROWTH = 1.6;

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** An ornament: whatever it means is also in words beside it, or in its button's label. */
export function Icon({ icon: Glyph, size = 20, color = "text", filled }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={Math.round(size * Math.min(textScale, MAX_GROWTH))}
        color={colors[color]}
        fill={filled ? colors[color] : "none"}
      />
    </View>
  );
}
