import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/theme/tokens";
import { type FrameProps, ScreenFrame } from "./ScreenFrame";

interface Props extends FrameProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling screen, whose children are set one under another with a gap. */
export function Screen({ scrollRef, children, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {({ before, after, padding }) => (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          {before}
          {children}
          {after}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md },
});
