import type { Point } from "@sorosoro/contract";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/theme/ThemeProvider";
import { MapMarkIcon, markAnchor } from "./MapMarkShape";
import type { MapScene } from "./mapScene";
import { regionAround } from "./region";

const MOVE_MS = 300;

/** Google draws the streets and nothing else: every line and mark on them is the app's own. */
export function GoogleMap({ marks, ways, frame, selected }: MapScene): ReactNode {
  const { colors, scheme } = useTheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const region = regionAround(frame);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Keyed on the numbers, so that a redraw doesn't undo the rider's own panning.
  useEffect(() => {
    if (!isReady) return;
    const target = { latitude, longitude, latitudeDelta, longitudeDelta };
    map.current?.animateToRegion(target, reducedMotion ? 0 : MOVE_MS);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta, reducedMotion]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      style={StyleSheet.absoluteFill}
    >
      {ways.map(({ mode, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(latLng)}
          strokeColor={mode === "walk" ? colors.spare : colors.primary}
          // Thin, where the diagram is dotted: Google's map takes no dash pattern on iOS.
          strokeWidth={mode === "walk" ? 3 : 6}
        />
      ))}
      {marks.map((mark, index) => (
        <Marker key={index} coordinate={latLng(mark)} anchor={markAnchor(mark)} zIndex={index}>
          <MapMarkIcon mark={mark} isSelected={mark === selected} />
        </Marker>
      ))}
    </MapView>
  );
}

function latLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}
