import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleDot from "lucide-react-native/icons/circle-dot";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button/Button";
import { Card } from "@/components/ui/card/Card";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Text } from "@/components/ui/text/Text";
import { useEndpointName } from "@/hooks/useEndpointName";
import { type Endpoint, isCurrentLocation } from "@/lib/endpoint";
import { type SearchEnd, useSearch } from "@/store/searchStore";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";

const FIELDS = {
  origin: { icon: CircleDot, prompt: "common:chooseOrigin" },
  destination: { icon: MapPin, prompt: "common:chooseDestination" },
} as const;

function EndField({ end, endpoint }: { end: SearchEnd; endpoint?: Endpoint }): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const nameOf = useEndpointName();
  const name = endpoint && nameOf(endpoint);
  const prompt = t(FIELDS[end].prompt);
  return (
    <ListRow
      testID={end}
      icon={isCurrentLocation(endpoint) ? LocateFixed : FIELDS[end].icon}
      eyebrow={t(end)}
      title={name?.text ?? <Text color="primary">{prompt}</Text>}
      aria-label={`${t(end)}: ${name?.spoken ?? prompt}`}
      onPress={() => router.navigate({ pathname: "/place-search", params: { end } })}
    />
  );
}

interface Props {
  origin?: Endpoint;
  destination?: Endpoint;
  onSearch: (origin: Endpoint, destination: Endpoint) => void;
}

export function SearchCard({ origin, destination, onSearch }: Props): ReactNode {
  const { t } = useTranslation("home");
  const { stacked } = useTheme();
  const styles = useStyles();

  const swap = (
    <IconButton
      icon={ArrowUpDown}
      label={t("swap")}
      disc="ground"
      onPress={() => useSearch.setState({ origin: destination, destination: origin })}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fields}>
          <EndField end="origin" endpoint={origin} />
          <View style={styles.row}>
            <View style={styles.rule} />
            {stacked && swap}
          </View>
          <EndField end="destination" endpoint={destination} />
        </View>
        {!stacked && swap}
      </View>
      <Button
        testID="search"
        icon={Search}
        label={t("search")}
        disabled={!origin || !destination}
        onPress={() => origin && destination && onSearch(origin, destination)}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.xs, paddingTop: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  fields: { flex: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
