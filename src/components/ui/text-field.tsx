import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
  label: string;
}

export function TextField({ label, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="callout" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        className="min-h-12 rounded-xl border border-separator bg-raised px-4 font-sans text-[16px] text-foreground focus:border-accent"
        placeholderTextColorClassName="accent-muted"
        selectionColorClassName="accent-accent"
        {...inputProps}
      />
    </View>
  );
}
