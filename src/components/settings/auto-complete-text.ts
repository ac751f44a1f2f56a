import type { Settings } from "@/core/library/settings";

interface AutoCompleteText {
  label: string;
  description: string;
}

export const AUTO_COMPLETE_TEXT: Record<Settings["autoCompleteMode"], AutoCompleteText> = {
  ask: {
    label: "Ask",
    description: "Cuemark asks whether you’ve also watched the episodes before it.",
  },
  always: {
    label: "Always",
    description: "Every aired episode before it is marked too, including earlier seasons.",
  },
  never: { label: "Never", description: "Only that episode is marked." },
};
