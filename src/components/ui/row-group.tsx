import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Separator } from "./separator";
import { Text } from "./text";

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of `Row`s with separators between them. It includes the screen margin. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-2 px-4 pt-5">
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted" className="px-4">
          {title}
        </Text>
      )}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Separator className="mx-4" />}
            {row}
          </>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="metadata" color="muted" className="px-4">
          {footer}
        </Text>
      )}
    </View>
  );
}
