import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card/Card";
import { Section } from "@/components/ui/section/Section";
import { SPACE } from "@/theme/tokens";

interface Props {
  title: string;
  /** The present value, at the end of the title's line. */
  value?: ReactNode;
  children: ReactNode;
}

export function SettingCard({ title, value, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Section title={title} action={value}>
        {children}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
});
