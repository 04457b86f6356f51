import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useReducer } from "react";
import { useServices } from "@/services/services";
import type { LockScreenPlan } from "../lib/lockScreenPlan";
import { carryOut } from "../store/lockScreenStore";

/**
 * Carries a plan out when its contents change, and on each return to the app: the rider may have
 * changed the system's settings or time zone, or the bus may have come within iOS's four hours.
 */
export function useLockScreen(plan: LockScreenPlan): void {
  const services = useServices();
  const [returns, countReturn] = useReducer((count: number) => count + 1, 0);
  const contents = JSON.stringify(plan);
  const handOver = useEffectEvent(() => void carryOut(plan, services));

  useEffect(() => handOver(), [contents, returns]);
  useEffect(() => focusManager.subscribe((isInFront) => isInFront && countReturn()), []);
}
