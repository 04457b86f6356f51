import { expect, it } from "vitest";
import { checkedApiUrl } from "./apiUrl";

it("takes an address as it is pasted", () => {
  expect(checkedApiUrl(" https://bus.example/api/ ", true)).toBe("https://bus.example/api");
});

it.each(["http://bus.example", "bus.example", "https://", "", undefined])(
  "a release build refuses %j",
  (address) => expect(() => checkedApiUrl(address, true)).toThrow("EXPO_PUBLIC_API_URL"),
);

it("a debug build may use plain HTTP", () => {
  expect(checkedApiUrl("http://127.0.0.1:3000", false)).toBe("http://127.0.0.1:3000");
});
