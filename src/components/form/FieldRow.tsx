import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** Above this system text scale, two labels no longer fit side by side. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export const FieldRow = ({ children }: { children: ReactNode }): ReactNode => {
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View className={isStacked ? "flex-col gap-2" : "flex-row gap-3"}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={isStacked ? "shrink-0" : "flex-1"}>
          {child}
        </View>
      ))}
    </View>
  );
};
