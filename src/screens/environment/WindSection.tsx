import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "../../components/app-text";
import { NumberInput } from "../../components/form";
import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";
import { WindDial } from "../../components/wind-dial";
import type { EnvironmentFormValues, NumberField } from "../../validation";

const DIAL_SIZE = 156;

export const WindSection = ({ speedField }: { speedField: NumberField }): ReactNode => {
  const {
    field: { value: hour, onChange },
  } = useController<EnvironmentFormValues, "windDirClock">({ name: "windDirClock" });
  return (
    <Section title="Wind">
      <View className="flex-row items-center gap-3">
        <WindDial size={DIAL_SIZE} hour={hour} onChange={onChange} isScrollable />
        <View className="flex-1 gap-2">
          <NumberInput name="windSpeedMs" label="Wind speed" field={speedField} />
          <View>
            <HintText>Wind direction</HintText>
            <AppText size="large">{`From ${hour} o'clock`}</AppText>
            <HintText>12 is a headwind.</HintText>
          </View>
        </View>
      </View>
    </Section>
  );
};
