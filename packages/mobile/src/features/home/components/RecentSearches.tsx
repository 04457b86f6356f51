import ChevronRight from "lucide-react-native/icons/chevron-right";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Section } from "@/components/ui/section/Section";
import { useEndpointName } from "@/hooks/useEndpointName";
import type { Endpoint } from "@/lib/endpoint";
import type { RecentSearch } from "@/store/historyStore";

interface Props {
  searches: readonly RecentSearch[];
  onPick: (origin: Endpoint, destination: Endpoint) => void;
}

export function RecentSearches({ searches, onPick }: Props): ReactNode {
  const { t } = useTranslation("home");
  const nameOf = useEndpointName();
  return (
    <Section title={t("recent")}>
      <ListCard>
        {searches.map(({ id, origin, destination }) => {
          const [start, end] = [nameOf(origin), nameOf(destination)];
          return (
            <ListRow
              key={id}
              icon={History}
              title={end.text}
              detail={start.from}
              hint={ChevronRight}
              aria-label={`${end.spoken}, ${start.spokenFrom}`}
              accessibilityHint={t("searchesHint")}
              onPress={() => onPick(origin, destination)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
