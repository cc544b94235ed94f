import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";

import { computeStationPressure } from "../../ballistics";
import { AppText } from "../../components/app-text";
import { formatPressure } from "../../components/conditions";
import { HintText } from "../../components/hint-text";
import { useDisplayUnits } from "../../hooks";
import { parseFieldText } from "../../validation";
import type { EnvironmentFormModel, PressureOrigin } from "./useEnvironmentForm";

const HINTS: Record<PressureOrigin, string> = {
  stored: "Pressure where you stand.",
  typed: "Pressure where you stand.",
  estimated: "Estimated from altitude",
  measured: "Measured just now.",
  forecast: "Enter the forecast's figure and your altitude.",
};

export const PressureHint = ({ model }: { model: EnvironmentFormModel }): ReactNode => {
  const { form, fields, pressureOrigin } = model;
  const units = useDisplayUnits();
  const [altitudeText, pressureText] = useWatch({
    control: form.control,
    name: ["altitudeM", "pressureHpa"],
  });
  const altitudeM = parseFieldText(altitudeText, fields.altitudeM);
  const pressureHpa = parseFieldText(pressureText, fields.pressureHpa);

  const isForecastMode = pressureOrigin === "forecast";
  const hint =
    isForecastMode && altitudeM !== null && pressureHpa !== null
      ? `${formatPressure(computeStationPressure(altitudeM, pressureHpa), units)} where you stand.`
      : HINTS[pressureOrigin];
  const toggleLabel = isForecastMode ? "Not a forecast" : "From a forecast?";

  return (
    <View className="-my-2 flex-row items-center gap-2">
      <View className="flex-1">
        <HintText>{hint}</HintText>
      </View>
      <Pressable
        role="button"
        aria-label={toggleLabel}
        onPress={model.toggleForecastMode}
        className="min-h-12 justify-center active:opacity-60"
      >
        <AppText isCompact size="small" className="underline">
          {toggleLabel}
        </AppText>
      </Pressable>
    </View>
  );
};
