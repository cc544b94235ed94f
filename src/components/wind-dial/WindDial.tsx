import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ClockFace } from "./ClockFace";

/** Near the centre the direction of a touch is undefined, so it is ignored. */
const DEAD_ZONE_RADIUS = 12;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const wrapHour = (hour: number): number => (hour + 12) % 12 || 12;

type Props = { size: number; hour: number; onChange: (hour: number) => void };

export const WindDial = ({ size, hour, onChange }: Props): ReactNode => {
  const selectHourAt = ({ x, y }: { x: number; y: number }): void => {
    const offsetRight = x - size / 2;
    const offsetUp = size / 2 - y;
    if (Math.hypot(offsetRight, offsetUp) < DEAD_ZONE_RADIUS) return;
    const touchedHour = wrapHour(Math.round((Math.atan2(offsetRight, offsetUp) * 6) / Math.PI));
    if (touchedHour !== hour) onChange(touchedHour);
  };

  // A minimum distance of 0 takes the touch before an enclosing scroll view or sheet does.
  const panGesture = Gesture.Pan()
    .withTestId("wind-dial")
    .minDistance(0)
    .runOnJS(true)
    .onBegin(selectHourAt)
    .onUpdate(selectHourAt);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Wind direction"
        aria-valuetext={`From ${hour} o'clock`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(wrapHour(hour + (nativeEvent.actionName === "increment" ? 1 : -1)))
        }
        collapsable={false}
        style={{ width: size, height: size }}
      >
        <ClockFace size={size} hour={hour} />
      </View>
    </GestureDetector>
  );
};
