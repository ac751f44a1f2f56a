import type { MenuAction } from "@expo/ui/community/menu";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useServices } from "@/lib/services";

import { MENU_SYMBOLS, type MenuIconName } from "./menu-symbols";

export interface MenuItem {
  /** Unique within its menu. */
  label: string;
  onSelect: () => void;
  icon?: MenuIconName;
  isChecked?: boolean;
  isDestructive?: boolean;
}

interface MenuProps {
  accessibilityLabel: string;
  /** Groups of items, with a separator between them. */
  sections: MenuItem[][];
  /** The trigger. It must not be pressable, and it takes its content's size, not its parent's. */
  children: ReactNode;
}

function toMenuAction(item: MenuItem): MenuAction {
  return {
    id: item.label,
    title: item.label,
    image: item.icon && MENU_SYMBOLS[item.icon],
    state: item.isChecked ? "on" : undefined,
    attributes: { destructive: item.isDestructive },
  };
}

/** A native pull-down menu that opens on a tap. */
export function Menu({ accessibilityLabel, sections, children }: MenuProps): ReactNode {
  const { MenuView } = useServices();
  const actions = sections
    .filter((items) => items.length > 0)
    .map((items, index) => ({
      id: `section-${index}`,
      title: "",
      displayInline: true,
      subactions: items.map(toMenuAction),
    }));

  function selectItem(label: string): void {
    const selectedItem = sections.flat().find((item) => item.label === label);
    selectedItem?.onSelect();
  }

  return (
    <MenuView actions={actions} onPressAction={({ nativeEvent }) => selectItem(nativeEvent.event)}>
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
