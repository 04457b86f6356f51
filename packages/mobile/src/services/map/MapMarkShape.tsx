import type { ReactNode } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import type { MapMark } from "./mapScene";

interface Props {
  mark: MapMark;
  isSelected?: boolean;
}

const ICON_SIZE = 36;

/** Where in its icon a mark's place is: the middle, or the foot of the flag. */
export function markAnchor({ kind }: MapMark): { x: number; y: number } {
  return kind === "destination" ? { x: 1 / 3, y: 5 / 6 } : { x: 0.5, y: 0.5 };
}

/** A place's symbol as a picture of its own, for a street map's marker and the list under it. */
export function MapMarkIcon(props: Props): ReactNode {
  const { x, y } = markAnchor(props.mark);
  const viewBox = [-x, -y, 1, 1].map((share) => share * ICON_SIZE).join(" ");
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox={viewBox}>
      <MapMarkShape {...props} />
    </Svg>
  );
}

/** A place's symbol, centred on 0,0 of the drawing that it is in. */
export function MapMarkShape({ mark, isSelected }: Props): ReactNode {
  const { colors } = useTheme();
  const edge = { stroke: colors.card, strokeWidth: 2 };
  return (
    <>
      {isSelected && mark.kind !== "destination" && (
        <Circle r={18} fill={colors.primary} opacity={0.3} />
      )}
      {mark.kind === "nearby" && (
        <Circle r={5} fill={colors.card} stroke={colors.secondary} strokeWidth={2.5} />
      )}
      {mark.kind === "origin" && (
        <>
          <Circle r={17} fill={colors.spare} opacity={0.3} />
          <Circle r={10} fill={colors.spare} {...edge} />
          <Circle r={3.5} fill={colors.card} />
        </>
      )}
      {mark.kind === "destination" && (
        <>
          <Path
            d="M-2.5 0V-28H20L16 -20L20 -12H2.5V0Z"
            fill={colors.text}
            {...edge}
            strokeLinejoin="round"
          />
          <Circle r={4} fill={colors.text} />
        </>
      )}
      {mark.kind === "step" && (
        <>
          <Circle r={12} fill={colors.primary} {...edge} />
          <Text
            y={5}
            fill={colors.onPrimary}
            fontFamily="sans-serif"
            fontSize={14}
            fontWeight="bold"
            textAnchor="middle"
          >
            {mark.number}
          </Text>
        </>
      )}
    </>
  );
}
