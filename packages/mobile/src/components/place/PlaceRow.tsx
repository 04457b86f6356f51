import type { Place } from "@sorosoro/contract";
import BusFront from "lucide-react-native/icons/bus-front";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type ListRowProps } from "@/components/ui/list-row/ListRow";
import { useLanguage } from "@/i18n/i18n";
import { type ShownName, shownName } from "@/lib/shownName";

const ICONS = { address: MapPin, station: TrainFront, stop: BusFront, current: LocateFixed };

interface Props extends Omit<ListRowProps, "title" | "detail"> {
  place: Place;
  /** The rider's own name for the place, which then leads. */
  label?: string;
}

/** A place with what tells it from its namesakes: its kind, operators and municipality. */
export function PlaceRow({ place, label, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const word = (text: string): ShownName => ({ text, spoken: text });

  const name = shownName(place.names, language, place.name);
  const particulars = [
    word(t(`place.${place.kind}`)),
    ...(place.operators ?? []).map((operator) => shownName(operator, language)),
    place.municipality && shownName(place.municipality, language),
    place.approximate && word(t("place.approximate")),
  ].filter((fact) => typeof fact === "object");
  const [title, ...facts] =
    label === undefined || label === name.text
      ? [name, ...particulars]
      : [word(label), name, particulars[0]];

  return (
    <ListRow
      icon={ICONS[place.kind]}
      title={title.text}
      aside={title.japanese}
      detail={facts.map(({ text }) => text).join("\u00a0· ")}
      aria-label={[title, ...facts].map(({ spoken }) => spoken).join(", ")}
      {...row}
    />
  );
}
