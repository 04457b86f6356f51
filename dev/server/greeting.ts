import { networkInterfaces } from "node:os";
import { styleText } from "node:util";
import { renderUnicodeCompact } from "uqr";

function networkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

const ON_SAMPLE = [
  `Try it    You are near Shibuya. Search for "Tokyo Station" or "Roppongi".`,
  "",
  "These buses are fictional. Real ones take their place as soon as you load any:",
  "npm run data -- sync --prefecture 13",
];
const ON_REAL_DATA = [
  "Try it    Search between two stops of the timetables that you have loaded:",
  "          npm run data -- status",
];

export function greeting(appPort: number, apiPort: number, onSample: boolean): string {
  const phoneLinks = networkAddresses().map((address) => `exp://${address}:${appPort}`);
  const phone = phoneLinks.length
    ? `${phoneLinks.join(" or ")} in Expo Go, on the same network`
    : "connect this computer to the phone's network, then start again";
  const qrCode = phoneLinks.length ? renderUnicodeCompact(phoneLinks[0]).split("\n") : [];
  const lines = [
    ...qrCode,
    styleText("bold", "Sorosoro is running. Ctrl-C ends it."),
    "",
    `Browser   http://localhost:${appPort}`,
    `Phone     ${phone}`,
    `API       http://localhost:${apiPort}/openapi.json`,
    ...(onSample ? ON_SAMPLE : ON_REAL_DATA),
  ];
  return `\n${lines.map((line) => line && `  ${line}`).join("\n")}\n`;
}
