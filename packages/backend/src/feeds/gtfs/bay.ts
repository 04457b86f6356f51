const BAY_WORDS = /番線|番|のりば|乗り?場|ホーム|ポール|platform|bay|stand/gi;

function withoutBayWords(text: string): string {
  return text.normalize("NFKC").replaceAll(BAY_WORDS, "").trim();
}

/** The bay, if that is all that a text names: 1, A, （２番のりば）. */
export function bayIn(text: string): string | undefined {
  return /^[(\s]*([A-Z]?\d{1,3}[A-Z]?|[A-Z])[)\s]*$/.exec(withoutBayWords(text))?.[1];
}

/** Some operators use `platform_code` for a direction or "set down only", which name no bay. */
export function bayOfPlatformCode(code: string): string | undefined {
  if (/方向|方面|行き?$|ゆき$|降車|おりば|[上下]り/.test(code)) return undefined;
  return withoutBayWords(code) || undefined;
}
