import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { COLUMN_WIDTH, SPACE } from "@/theme/tokens";
import { IconButton } from "../icon-button/IconButton";
import { Text } from "../text/Text";

interface Props {
  title: string;
  /** The close button, Android's back button, the screen reader's escape, or a tap outside. */
  onClose: () => void;
  /** Ignores taps outside, so that a slip of the thumb loses nothing that was typed. */
  holdOpen?: boolean;
  onShow?: () => void;
  children: ReactNode;
}

/** A dialog at the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, holdOpen, onShow, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => !holdOpen}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            <View style={stacked ? styles.stackedHeader : styles.header}>
              <Text
                variant="heading"
                role="heading"
                aria-level={1}
                style={!stacked && styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t("close")}
                disc="muted"
                onPress={onClose}
                style={stacked && styles.close}
              />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    overflow: "hidden",
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  stackedHeader: { flexDirection: "column-reverse" },
  title: { flex: 1 },
  close: { alignSelf: "flex-end" },
}));
