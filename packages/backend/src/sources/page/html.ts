import escapeHtml from "escape-html";

export interface Html {
  markup: string;
}

type Content = Html | Html[] | string | number | false | undefined;

function markupOf(content: Content): string {
  if (content === false || content === undefined) return "";
  if (Array.isArray(content)) return content.map(markupOf).join("");
  return typeof content === "object" ? content.markup : escapeHtml(String(content));
}

/** A template in which every string stays text, in an element or a quoted attribute. */
export function html(markup: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: markup }, ...contents.map(markupOf)) };
}
