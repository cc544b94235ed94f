import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { RADIANS_PER_CLOCK_HOUR } from "../../units";
import { ClockFace } from "./ClockFace";

/** Near the centre the direction of a touch is undefined, so it is ignored. */
const DEAD_ZONE_RADIUS = 12;

/** Below the 8 points at which a scroll view or sheet takes the touch. */
const DRAG_THRESHOLD: [number, number] = [-5, 5];

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const wrapHour = (hour: number): number => (hour + 12) % 12 || 12;

type Props = {
  size: number;
  hour: number;
  onChange: (hour: number) => void;
  /** The parent scrolls. A drag that starts vertically then scrolls and does not turn the wind. */
  isScrollable: boolean;
};

export const WindDial = ({ size, hour, onChange, isScrollable }: Props): ReactNode => {
  const selectHourAt = ({ x, y }: { x: number; y: number }): void => {
    const offsetRight = x - size / 2;
    const offsetUp = size / 2 - y;
    if (Math.hypot(offsetRight, offsetUp) < DEAD_ZONE_RADIUS) return;
    const touchedHour = wrapHour(
      Math.round(Math.atan2(offsetRight, offsetUp) / RADIANS_PER_CLOCK_HOUR),
    );
    if (touchedHour !== hour) onChange(touchedHour);
  };

  const tapGesture = Gesture.Tap().withTestId("wind-dial-tap").runOnJS(true).onStart(selectHourAt);
  const panGesture = Gesture.Pan()
    .withTestId("wind-dial-pan")
    .activeOffsetX(DRAG_THRESHOLD)
    .runOnJS(true)
    .onUpdate(selectHourAt);
  if (isScrollable) panGesture.failOffsetY(DRAG_THRESHOLD);
  else panGesture.activeOffsetY(DRAG_THRESHOLD);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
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
