import type { ReactNode } from "react";
import { Card } from "@/components/ui/card/Card";
import { Text } from "@/components/ui/text/Text";
import { useNow } from "@/hooks/useNow";
import { deviceTime } from "@/store/clockStore";
import { lockScreenAt } from "./heldBySystem";
import { useSystem } from "./standInSystem";
import { tapNotification } from "./standInTracking";

/** The words that a locked phone would be showing now. It does not imitate their look. */
export function LockScreenPreview({ onTap }: { onTap: () => void }): ReactNode {
  function tap(): void {
    onTap();
    tapNotification();
  }

  return lockScreenAt(useSystem(), deviceTime(useNow(1000))).map(({ kind, lines }, index) => (
    <Card key={index} testID={`lock-screen-${kind}`} fill="text" onPress={tap}>
      <Text color="ground">{lines.join("\n")}</Text>
    </Card>
  ));
}
