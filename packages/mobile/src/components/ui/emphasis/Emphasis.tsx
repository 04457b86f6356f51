import type { ReactNode } from "react";
import { Text } from "../text/Text";

interface Props {
  sentence: string;
  strong: string;
}

/** Sets one part of a translated sentence in bold, wherever the language puts it. Goes in a `Text`. */
export function Emphasis({ sentence, strong }: Props): ReactNode {
  const start = sentence.indexOf(strong);
  if (start < 0) return sentence;
  return (
    <>
      {sentence.slice(0, start)}
      <Text weight="bold">{strong}</Text>
      {sentence.slice(start + strong.length)}
    </>
  );
}
