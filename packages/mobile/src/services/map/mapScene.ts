import type { Leg, Point } from "@sorosoro/contract";
import type { ComponentType } from "react";

export type MapMark = Point &
  ({ kind: "origin" | "destination" | "nearby" } | { kind: "step"; number: number });

export type MapWay = { mode: Leg["mode"]; points: Point[] };

export type MapScene = {
  /** In drawing order: a later mark covers an earlier one. */
  marks: readonly MapMark[];
  ways: readonly MapWay[];
  /** What must be in view. */
  frame: readonly Point[];
  selected?: MapMark;
};

/** Draws a scene over a street map, filling its parent. */
export type StreetMap = ComponentType<MapScene>;
