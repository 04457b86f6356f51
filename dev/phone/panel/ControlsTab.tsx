import Wrench from "lucide-react-native/icons/wrench";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon/Icon";
import { themedStyles } from "@/theme/themedStyles";
import { RADIUS } from "@/theme/tokens";
import { useControls } from "../controls";
import { ControlsSheet } from "./ControlsSheet";

/** A tab no wider than the screen's gutter, so that it covers nothing. */
export function ControlsTab(): ReactNode {
  const styles = useStyles();
  const hidden = useControls((controls) => controls.tabHidden);
  const [open, setOpen] = useState(false);
  if (hidden) return null;
  return (
    <SafeAreaProvider style={[StyleSheet.absoluteFill, styles.layer]}>
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={8}
        onPress={() => setOpen(true)}
        style={styles.tab}
      >
        <Icon icon={Wrench} size={10} color="card" />
      </Pressable>
      {open && <ControlsSheet onClose={() => setOpen(false)} />}
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { pointerEvents: "box-none" },
  tab: {
    position: "absolute",
    right: 0,
    bottom: "20%",
    width: 16,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: RADIUS.chip,
    borderBottomLeftRadius: RADIUS.chip,
    backgroundColor: colors.outline,
  },
}));
