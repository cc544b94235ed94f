import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { FieldRow, NumberInput } from "../../components/form";
import { Section } from "../../components/section";
import { WarningBox } from "../../components/warning";
import { PressureHint } from "./PressureHint";
import type { ConditionSources } from "./useConditionSources";
import type { EnvironmentFormModel } from "./useEnvironmentForm";

type Props = { model: EnvironmentFormModel; sources: ConditionSources };

export const AirSection = ({ model, sources }: Props): ReactNode => {
  const { fields, pressureOrigin } = model;
  const { pendingSource, failureMessage } = sources;
  return (
    <Section title="Air">
      <FieldRow>
        <NumberInput name="tempC" label="Temperature" field={fields.tempC} />
        <NumberInput name="humidityPct" label="Humidity" field={fields.humidityPct} />
      </FieldRow>
      <FieldRow>
        <NumberInput
          name="altitudeM"
          label="Altitude"
          field={fields.altitudeM}
          onEdit={model.handleAltitudeEdit}
        />
        <NumberInput
          name="pressureHpa"
          label={pressureOrigin === "forecast" ? "Sea-level pressure" : "Station pressure"}
          field={fields.pressureHpa}
          onEdit={model.handlePressureEdit}
        />
      </FieldRow>
      <PressureHint model={model} />
      <View className="flex-row gap-2">
        <ActionButton
          isSmall
          label={pendingSource === "weather" ? "Getting weather…" : "Use current weather"}
          isDisabled={pendingSource !== null}
          className="flex-[6]"
          onPress={sources.fillFromWeather}
        />
        {sources.hasBarometer && (
          <ActionButton
            isSmall
            label={pendingSource === "barometer" ? "Reading…" : "Read barometer"}
            isDisabled={pendingSource !== null}
            className="flex-[5]"
            onPress={sources.fillFromBarometer}
          />
        )}
      </View>
      {failureMessage !== null && <WarningBox title={failureMessage} />}
    </Section>
  );
};
