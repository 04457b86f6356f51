import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceRow } from "@/components/place/PlaceRow";
import { Card } from "@/components/ui/card/Card";
import { Icon } from "@/components/ui/icon/Icon";
import { Text } from "@/components/ui/text/Text";
import { Touchable } from "@/components/ui/touchable/Touchable";
import type { SavedPlace } from "@/store/savedPlacesStore";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";
import { DragHandle } from "./DragHandle";

interface Props {
  saved: SavedPlace;
  /** How many places there are. */
  total: number;
  /** Shows the buttons. */
  open: boolean;
  onToggle: () => void;
  onRename: () => void;
  onMove: (order: number) => void;
  onDelete: () => void;
}

export function SavedPlaceCard({
  saved: { label, place, order },
  total,
  open,
  onToggle,
  onRename,
  onMove,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation("savedPlaces");
  const { stacked } = useTheme();
  const styles = useStyles();

  const actions = [
    { name: "rename", icon: Pencil, possible: true, run: onRename },
    { name: "moveUp", icon: ArrowUp, possible: order > 0, run: () => onMove(order - 1) },
    {
      name: "moveDown",
      icon: ArrowDown,
      possible: order < total - 1,
      run: () => onMove(order + 1),
    },
    { name: "delete", icon: Trash, possible: true, run: onDelete },
  ] as const;

  return (
    <Card style={styles.card}>
      <PlaceRow
        place={place}
        label={label}
        hint={open ? ChevronUp : ChevronDown}
        aria-expanded={open}
        accessibilityActions={actions
          .filter(({ possible }) => possible)
          .map(({ name }) => ({ name, label: t(name) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onPress={onToggle}
        actions={total > 1 && <DragHandle index={order} onDrop={onMove} />}
      />
      {open && (
        <View style={[styles.actions, !stacked && styles.row]}>
          {actions.map(({ name, icon, possible, run }) => {
            const ink = name === "delete" ? "danger" : "primary";
            return (
              <Touchable
                key={name}
                disabled={!possible}
                onPress={run}
                style={[styles.action, stacked ? styles.row : styles.share]}
              >
                <Icon icon={icon} color={possible ? ink : "secondary"} />
                <Text
                  variant="caption"
                  weight={possible ? "bold" : "regular"}
                  color={possible ? ink : "secondary"}
                  center={!stacked}
                >
                  {t(name)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.xs },
  actions: { borderTopWidth: 1, borderTopColor: colors.line },
  action: { alignItems: "center", rowGap: SPACE.xs, columnGap: SPACE.md, paddingVertical: 10 },
  row: { flexDirection: "row" },
  share: { flexGrow: 1, flexShrink: 1 },
}));
