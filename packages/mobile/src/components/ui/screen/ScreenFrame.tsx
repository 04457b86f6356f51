import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { COLUMN_WIDTH, SPACE } from "@/theme/tokens";
import { IconButton } from "../icon-button/IconButton";
import { Spoken } from "../spoken/Spoken";
import { Text } from "../text/Text";

export interface FrameProps {
  title: string;
  /** The title as the screen reader should say it. */
  spokenTitle?: string;
  /** Small, above the title. */
  eyebrow?: string;
  spokenEyebrow?: string;
  /** The first screen: a larger title, and no way back. */
  home?: boolean;
  /** At large text the title follows the content, so that the answer is on screen at once. */
  titleLast?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** Stays under the bar while the content scrolls. */
  pinned?: ReactNode;
  /** Stays at the foot of the screen. */
  footer?: ReactNode;
}

/** At large text, pinned parts would fill the screen, so the scroller takes them in. */
interface Scrolling {
  before: ReactNode;
  after: ReactNode;
  padding: ViewStyle;
}

interface Props extends FrameProps {
  children: (scrolling: Scrolling) => ReactNode;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The bar, safe areas and column that `Screen` and `ListScreen` put around their scrollers. */
export function ScreenFrame({
  title,
  spokenTitle,
  eyebrow,
  spokenEyebrow,
  home,
  titleLast,
  actions,
  pinned,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const gutter = Math.max(insets.left, insets.right) + (stacked ? SPACE.sm : SPACE.lg);
  const margin = (useWindowDimensions().width - COLUMN_WIDTH) / 2;
  const column = { paddingHorizontal: Math.max(gutter, margin) };
  const foot = { paddingBottom: insets.bottom + SPACE.lg };
  const pinsFooter = Boolean(footer) && !stacked;

  const heading = (
    <View>
      {eyebrow !== undefined && (
        <Spoken as={spokenEyebrow}>
          <Text variant="caption" color="secondary">
            {eyebrow}
          </Text>
        </Spoken>
      )}
      <Text
        variant={home && !stacked ? "title" : "heading"}
        role="heading"
        aria-level={1}
        aria-label={spokenTitle}
      >
        {title}
      </Text>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <View style={[styles.bar, column, { paddingTop: insets.top + SPACE.md }]}>
        {!home && <IconButton icon={ChevronLeft} label={t("back")} onPress={goBack} />}
        <View style={styles.grow}>{!stacked && heading}</View>
        {actions}
      </View>
      {pinned && !stacked && <View style={[styles.pinned, column]}>{pinned}</View>}
      {children({
        before: stacked && (
          <>
            {!titleLast && heading}
            {pinned}
          </>
        ),
        after: stacked && (
          <>
            {titleLast && heading}
            {footer}
          </>
        ),
        padding: {
          ...column,
          paddingTop: SPACE.xs,
          paddingBottom: pinsFooter ? SPACE.lg : foot.paddingBottom,
        },
      })}
      {pinsFooter && <View style={[styles.footer, column, foot]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingBottom: SPACE.sm },
  grow: { flex: 1 },
  pinned: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
}));
