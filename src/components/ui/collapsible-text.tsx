import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

import { Text } from "./text";

const COLLAPSED_LENGTH = 170;
/** Text up to this length is shown whole, so that "More" never reveals only a few words. */
const MAX_UNCOLLAPSED_LENGTH = 220;

function truncateAtWord(text: string): string {
  const characters = Array.from(text.replaceAll(/\s+/g, " ")).slice(0, COLLAPSED_LENGTH);
  return characters.join("").replace(/[,.;:]? \S*$/, "");
}

/** Truncates by length instead of by measured lines, so the layout is final in the first frame. */
export function CollapsibleText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text color="secondary">{text}</Text>;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="active:opacity-70"
    >
      <Text color="secondary">
        {isExpanded ? `${text} ` : `${truncateAtWord(text)}… `}
        <Text color="accent">{isExpanded ? "Less" : "More"}</Text>
      </Text>
    </Pressable>
  );
}
