import type { Leg, Names } from "@sorosoro/contract";

export type LegNames = {
  from: Names;
  to: Names;
  line?: Names;
  headsign?: Names;
  operator?: Names;
};

/** A leg's names in every script, or in the one language that a plainer reply came in. */
export function legNames(leg: Leg): LegNames {
  return {
    from: leg.from?.names ?? { ja: leg.fromName },
    to: leg.to?.names ?? { ja: leg.toName },
    line: leg.lineNames ?? asNames(leg.lineName),
    headsign: leg.headsignNames ?? asNames(leg.headsign),
    operator: leg.operatorNames ?? asNames(leg.operatorName),
  };
}

function asNames(name: string | undefined): Names | undefined {
  return name ? { ja: name } : undefined;
}
