import { anonymousPoint, type Point } from "@sorosoro/contract";

export type HandoffLinks = {
  /** Links that a map app may take, in the order to try them. */
  apps: string[];
  page: string;
};

/** Transit directions between two points, as Google's Maps URLs and Apple's Map Links spell them. */
export function handoffLinks(from: Point, to: Point, platform: string): HandoffLinks {
  const [start, end] = [from, to].map(anonymousPoint).map(({ lat, lon }) => `${lat},${lon}`);
  const page = `https://www.google.com/maps/dir/?api=1&origin=${start}&destination=${end}&travelmode=transit`;
  if (platform !== "ios") return { apps: [page], page };
  return {
    apps: [
      `comgooglemaps://?saddr=${start}&daddr=${end}&directionsmode=transit`,
      `https://maps.apple.com/?saddr=${start}&daddr=${end}&dirflg=r`,
    ],
    page,
  };
}
