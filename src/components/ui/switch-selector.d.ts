// The package's own declarations do not describe a React component.
declare module "react-native-switch-selector" {
  import type { ComponentType } from "react";

  const SwitchSelector: ComponentType<{
    options: { label: string; value: number }[];
    initial: number;
    value: number;
    onPress: (value: number) => void;
    animationDuration: number;
    backgroundColor: string;
    buttonColor: string;
    buttonMargin: number;
    height: number;
  }>;
  export default SwitchSelector;
}
