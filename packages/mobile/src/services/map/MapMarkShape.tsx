import type { ReactNode } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import type { MapMark } from "./mapScene";

interface Props {
  mark: MapMark;
  isSelected?: boolean;
}

/** A place's symbol as a picture of its own, for a street map's marker and the list under it. */
export function MapMarkIcon(props: Props): ReactNode {
  return (
    <Svg width={36} height={36} viewBox="-18 -18 36 36">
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
      {isSelected && <Circle r={18} fill={colors.primary} opacity={0.3} />}
      {mark.kind === "nearby" && (
        <Circle r={5} fill={colors.card} stroke={colors.secondary} strokeWidth={2.5} />
      )}
      {mark.kind === "origin" && (
        <>
          <Circle r={10} fill={colors.spare} {...edge} />
          <Circle r={3.5} fill={colors.card} />
        </>
      )}
      {mark.kind === "destination" && (
        <>
          <Path
            d="M-2 0V-17H17L13 -10.5L17 -4H2V0Z"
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
