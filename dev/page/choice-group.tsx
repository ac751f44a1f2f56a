import type { ReactNode } from "react";

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <div className="dev-row" role="group" aria-label={label}>
      {choices.map((choice) => (
        <button
          key={choice.label}
          className="dev-chip"
          aria-pressed={choice.value === selectedValue}
          onClick={() => onSelect(choice.value)}
        >
          {choice.label}
        </button>
      ))}
    </div>
  );
}
