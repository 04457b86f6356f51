import { test as base, expect, type Page } from "@playwright/test";
import { formatInstant, type Place } from "@sorosoro/contract";
import type { Endpoint } from "@/lib/endpoint";
import type { Settings } from "@/store/settingsStore";
import { cannedOption } from "../../dev/phone/cannedRoutes";
import type { Controls } from "../../dev/phone/controlsSchema";
import type {} from "../../dev/phone/remote";
import { PLACES, TSUKIJI } from "./places";
import { StubApi } from "./stubApi";
import { sweep } from "./sweep";

/** Where the page's clock starts, a Thursday morning. It runs on from there. */
export const NOW = Date.parse("2026-12-03T08:00:00+09:00");

const CURRENT_LOCATION: Endpoint = { id: "current", kind: "current" };

/** What is on the phone when the app opens. */
interface Scene {
  path?: string;
  time?: number;
  controls?: Partial<Controls>;
  settings?: Partial<Settings>;
  /** By label. */
  saved?: Record<string, Place>;
  /** Newest first. The origin is the current location unless given. */
  history?: { origin?: Endpoint; destination: Endpoint }[];
}

function storedRecords({ controls, settings = {}, saved = {}, history = [] }: Scene) {
  const at = formatInstant(NOW);
  return {
    devControls: { tabHidden: true, ...controls },
    settings,
    savedPlaces: {
      places: Object.entries(saved).map(([label, place], order) => {
        return { id: place.id, label, place, order, createdAt: at };
      }),
    },
    history: {
      searches: history.map(({ origin = CURRENT_LOCATION, destination }) => {
        const id = JSON.stringify([origin.id, destination.id]);
        return { id, origin, destination, searchedAt: at };
      }),
    },
  };
}

declare global {
  var openRequests: number;
}

function countOpenRequests() {
  const { send } = XMLHttpRequest.prototype;
  globalThis.openRequests = 0;
  XMLHttpRequest.prototype.send = function (body) {
    globalThis.openRequests++;
    this.addEventListener("loadend", () => globalThis.openRequests--);
    send.call(this, body);
  };
}

export class App {
  constructor(
    readonly page: Page,
    readonly api: StubApi,
  ) {}

  async open(scene: Scene = {}) {
    await this.page.clock.install({ time: scene.time ?? NOW });
    await this.page.addInitScript((records) => {
      // Only once, so that a reload finds what the app has stored since.
      if (localStorage.length > 0) return;
      for (const [name, state] of Object.entries(records)) {
        localStorage.setItem(`sorosoro.${name}`, JSON.stringify({ version: 1, state }));
      }
    }, storedRecords(scene));
    await this.page.addInitScript(countOpenRequests);
    await this.page.goto(scene.path ?? "/");
    await expect(this.page.getByRole("heading").first()).toBeVisible();
  }

  /** Waits until the app has its replies. One still on its way would time out if the clock jumped. */
  answered() {
    return this.page.evaluate(async () => {
      // An empty animation takes real frames, which the test's clock can't stop.
      do await document.body.animate([], 50).finished;
      while (globalThis.openRequests > 0);
    });
  }

  async skip(time: string) {
    await this.answered();
    await this.page.clock.fastForward(time);
  }

  control(change: Partial<Controls>) {
    return this.page.evaluate((controls) => window.sorosoro.control(controls), change);
  }

  /** A button of the screen on top, by its spoken name: all of it, if given as a string. */
  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Text of the screen on top. The screens under it are in the page too, but hidden. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** From the home screen, in any language: types a destination, picks it and searches. */
  async search(query = TSUKIJI.name) {
    await this.page.getByTestId("destination").click();
    await this.page.getByRole("searchbox").fill(query);
    await this.page.getByTestId("found-place").first().click();
    await this.page.getByTestId("search").click();
  }

  /** Checks the screen as it stands in every language, scheme and text size. */
  sweep(name: string) {
    return sweep(this.page, name);
  }
}

export const test = base.extend<{ app: App }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),

  app: async ({ page, context }, use) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.on("console", (message) => {
      // The browser itself logs each refused request; anything else is the app's own error.
      const isRefusal = message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !isRefusal) faults.push(message.text());
    });
    await context.route(
      ({ hostname }) => hostname !== "127.0.0.1",
      (route, request) => {
        if (!request.isNavigationRequest()) faults.push(`The app contacted ${request.url()}`);
        return route.fulfill({ body: "" });
      },
    );

    const api = new StubApi(page);
    await api.answer("/places", (request) => {
      const query = new URL(request.url()).searchParams.get("q")?.toLowerCase() ?? "";
      return {
        places: PLACES.filter(({ name, names }) =>
          `${name} ${names?.ja}`.toLowerCase().includes(query),
        ),
      };
    });
    await api.answer("/routes", { coverage: "ok", options: [cannedOption(NOW, { busInMin: 17 })] });

    await use(new App(page, api));

    await page.unrouteAll({ behavior: "ignoreErrors" });
    expect(faults).toEqual([]);
  },
});

export { expect };
