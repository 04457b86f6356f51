import type { Page, Request, Route } from "@playwright/test";

type Reply = object | ((request: Request) => object | Promise<object>);

/** Stands where the server would be. The latest instruction for a path wins. */
export class StubApi {
  readonly #page: Page;
  readonly #requests: Request[] = [];

  constructor(page: Page) {
    this.#page = page;
    page.on("request", (request) => this.#requests.push(request));
  }

  /** What the app has sent to a path so far. */
  requests(path: string) {
    return this.#requests.filter((request) => new URL(request.url()).pathname === `/api${path}`);
  }

  answer(path: string, reply: Reply) {
    return this.#handle(path, async (route, request) =>
      route.fulfill({ json: typeof reply === "function" ? await reply(request) : reply }),
    );
  }

  refuse(path: string, status: number) {
    const json = { error: { code: "refused", message: "The stub refuses." } };
    return this.#handle(path, (route) => route.fulfill({ status, json }));
  }

  /** Leaves requests unanswered. */
  stall(path: string) {
    return this.#handle(path, () => {});
  }

  /** Passes every request on to a real server. */
  async forwardTo(server: string) {
    await this.#page.route("**/api/**", async (route, request) => {
      const url = request.url().replace(/^.*?\/api/, server);
      await route.fulfill({ response: await route.fetch({ url }) });
    });
  }

  async #handle(path: string, handler: (route: Route, request: Request) => unknown) {
    await this.#page.route(({ pathname }) => pathname === `/api${path}`, handler);
  }
}
