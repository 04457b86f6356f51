import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Polyline, Rect, Text } from "react-native-svg";
import { MapMarkShape } from "@/services/map/MapMarkShape";
import type { MapScene } from "@/services/map/mapScene";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { fitProjection, scaleBarMetres, type Size } from "../lib/projection";

const MAX_SCALE_BAR = 100;
/** Room for "500 m". */
const SCALE_LABEL = 40;

/** The scene to scale on squared paper, for a build with no street map. */
export function MapDiagram(scene: MapScene): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && <Drawing {...scene} size={size} />}
    </View>
  );
}

function Drawing({ marks, ways, frame, selected, size }: MapScene & { size: Size }): ReactNode {
  const { t } = useTranslation(["map", "leg"]);
  const { colors } = useTheme();
  const { place, metresPerPixel } = fitProjection(frame, size);
  const metres = scaleBarMetres(MAX_SCALE_BAR * metresPerPixel);
  const square = metres / metresPerPixel;
  const label = { fill: colors.secondary, fontFamily: "sans-serif", fontSize: 12 };

  return (
    <Svg width={size.width} height={size.height}>
      <Path d={gridPath(size, square)} stroke={colors.line} />
      {ways.map(({ mode, points }, index) => (
        <Polyline
          key={index}
          points={points
            .map(place)
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(" ")}
          fill="none"
          stroke={mode === "walk" ? colors.spare : colors.primary}
          strokeWidth={mode === "walk" ? 4 : 5}
          strokeDasharray={mode === "walk" ? "0.1 8" : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {marks.map((mark, index) => {
        const { x, y } = place(mark);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        return (
          <G key={index} transform={`translate(${x} ${y})`}>
            <MapMarkShape mark={mark} isSelected={mark === selected} />
          </G>
        );
      })}
      <G transform={`translate(${SPACE.lg} ${size.height - SPACE.lg})`}>
        <Rect
          x={-6}
          y={-25}
          width={Math.max(square, SCALE_LABEL) + 12}
          height={31}
          rx={RADIUS.chip}
          fill={colors.card}
          opacity={0.9}
        />
        <Path d={`M0 -5V0H${square}V-5`} fill="none" stroke={colors.secondary} strokeWidth={2} />
        <Text y={-10} {...label}>
          {metres < 1000
            ? t("leg:metres", { metres })
            : t("leg:kilometres", { kilometres: metres / 1000 })}
        </Text>
      </G>
      <G transform={`translate(${size.width - SPACE.xl} ${SPACE.lg})`}>
        <Path d="M0 0L6 16L0 12L-6 16Z" fill={colors.secondary} />
        <Text y={30} textAnchor="middle" {...label}>
          {t("north")}
        </Text>
      </G>
    </Svg>
  );
}

function gridPath({ width, height }: Size, square: number): string {
  let path = "";
  for (let x = SPACE.lg; x < width; x += square) path += `M${x} 0V${height}`;
  for (let y = height - SPACE.lg; y > 0; y -= square) path += `M0 ${y}H${width}`;
  return path;
}
