import { setImmediate as letRequestsRun } from "node:timers/promises";
import { MAX_CHANGE_WALK_M } from "@sorosoro/contract";
import type { Pole } from "../feeds/edition";
import type { Changes } from "../planner/network";
import { stopNameKey } from "../stops/sameStop";
import type { Walking } from "../walking/walking";

const POLES_AT_A_TIME = 500;

/** Finds the changes between poles, by walking distance alone, and which poles are one stop. */
export async function linkPoles(poles: readonly Pole[], walking: Walking): Promise<Changes> {
  const changeStart = new Int32Array(poles.length + 1);
  const poleStop = new Int32Array(poles.length);
  const changePole: number[] = [];
  const changeMetres: number[] = [];
  const names: string[] = [];

  for (let from = 0; from < poles.length; from++) {
    names.push(stopNameKey(poles[from].names.ja));
    poleStop[from] = from;
    for (const { pole, metres } of walking.polesNearPole(from, MAX_CHANGE_WALK_M)) {
      changePole.push(pole);
      changeMetres.push(metres);
      if (pole < from && names[pole] === names[from]) poleStop[from] = poleStop[pole];
    }
    changeStart[from + 1] = changePole.length;
    if (from % POLES_AT_A_TIME === POLES_AT_A_TIME - 1) await letRequestsRun();
  }
  return {
    changeStart,
    changePole: new Int32Array(changePole),
    changeMetres: new Uint16Array(changeMetres),
    poleStop,
  };
}
