/** Runs in the page, so it uses nothing from outside its own body. */
export function layoutFaults(): string[] {
  const SLACK_PX = 1.5;
  const TARGET_PX = 44;
  const faults = new Set<string>();
  const top = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const report = (fault: string, node: Node) =>
    faults.add(`${fault}: "${(node as Element).ariaLabel ?? node.textContent?.slice(0, 60)}"`);

  function rectsOf(text: Node, match: RegExpExecArray) {
    const range = document.createRange();
    range.setStart(text, match.index);
    range.setEnd(text, match.index + match[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Whether words stay inside every box around them, short of one that scrolls to reveal them. */
  function fit(words: DOMRect[], holder: Element) {
    // A font's box is taller than its ink, and than a tight line.
    const INSET = 0.2;
    const ink = {
      left: Math.min(...words.map((word) => word.left)),
      right: Math.max(...words.map((word) => word.right)),
      top: Math.min(...words.map((word) => word.top + word.height * INSET)),
      bottom: Math.max(...words.map((word) => word.bottom - word.height * INSET)),
    };
    let scrolls = false;
    for (let box: Element | null = holder; box && box !== top; box = box.parentElement) {
      const style = getComputedStyle(box);
      const { left, right, top: upper, bottom, height } = box.getBoundingClientRect();
      if (height === 0 || ["inline", "contents"].includes(style.display)) continue;
      if (ink.left < left - SLACK_PX || ink.right > right + SLACK_PX) return false;
      scrolls ||= ["auto", "scroll"].includes(style.overflowY);
      if (!scrolls && (ink.top < upper || ink.bottom > bottom)) return false;
    }
    return ink.left >= 0 && ink.right <= innerWidth;
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const holder = text.parentElement;
    const content = text.textContent ?? "";
    if (!holder?.checkVisibility({ opacityProperty: true })) continue;
    const words = [...content.matchAll(/\S+/g)].flatMap((word) => rectsOf(text, word));
    if (!fit(words, holder)) report("clipped", text);
    for (const time of content.matchAll(/\d{1,2}:\d\d/g)) {
      const lines = new Set(rectsOf(text, time).map((part) => Math.round(part.top)));
      if (lines.size > 1) report("a time breaks across lines", text);
    }
  }

  for (const element of [document.documentElement, ...top.querySelectorAll("*")]) {
    if (!element.checkVisibility() || element.matches("input, svg *")) continue;
    const style = getComputedStyle(element);
    const clips = style.overflowX !== "visible" || element === document.documentElement;
    if (clips && element.scrollWidth > element.clientWidth + SLACK_PX) {
      report("overflows sideways", element);
    }
    if (style.textOverflow === "ellipsis") report("truncates", element);
    const { width, height } = element.getBoundingClientRect();
    const isTarget = element.matches("[role=button], [role=radio], [role=switch], [role=link]");
    if (isTarget && Math.min(width, height) < TARGET_PX - 0.5) report("small target", element);
  }

  return [...faults];
}
