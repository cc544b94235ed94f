import { useEffect, useState } from "react";

import { useUnitSystem } from "../../hooks";
import { measurePressure } from "../../services/barometer";
import { fetchCurrentWeather } from "../../services/weather";
import { useStore } from "../../store";
import { formatValue } from "../../units";
import {
  createEnvironmentFormValues,
  ENVIRONMENT_FIELD_NAMES,
  type WeatherRecord,
} from "../../validation";
import type { EnvironmentFormModel } from "./useEnvironmentForm";

const FAILURE_MESSAGES = {
  weather: "Weather unavailable – enter values manually",
  denied: "Barometer access is off. Allow it in the phone's settings, or type the pressure.",
  noSample: "The barometer gave no reading. Type the pressure instead.",
};

export type ConditionSources = {
  hasBarometer: boolean;
  pendingSource: "weather" | "barometer" | null;
  failureMessage: string | null;
  weatherRecord: WeatherRecord | null;
  fillFromWeather(): Promise<void>;
  fillFromBarometer(): Promise<void>;
};

/** Fills the form from the weather source or the barometer. A field edited meanwhile is kept. */
export const useConditionSources = (model: EnvironmentFormModel): ConditionSources => {
  const { form, fields, setText, setPressure } = model;
  const { barometer, locationSource, weatherSource } = useStore().services;
  const unitSystem = useUnitSystem();
  const [hasBarometer, setHasBarometer] = useState(false);
  const [pendingSource, setPendingSource] = useState<ConditionSources["pendingSource"]>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [weatherRecord, setWeatherRecord] = useState<WeatherRecord | null>(null);

  useEffect(() => {
    barometer.isAvailable().then(setHasBarometer, () => setHasBarometer(false));
  }, [barometer]);

  const trackRequest = async <Result>(
    source: "weather" | "barometer",
    request: Promise<Result>,
  ): Promise<Result> => {
    setFailureMessage(null);
    setPendingSource(source);
    const result = await request;
    setPendingSource(null);
    return result;
  };

  const fillFromWeather = async (): Promise<void> => {
    const valuesAtRequest = { ...form.getValues() };
    const record = await trackRequest(
      "weather",
      fetchCurrentWeather(locationSource, weatherSource),
    );
    if (!record) return setFailureMessage(FAILURE_MESSAGES.weather);

    const fetchedValues = createEnvironmentFormValues(record, unitSystem);
    for (const name of ENVIRONMENT_FIELD_NAMES) {
      if (form.getValues(name) !== valuesAtRequest[name]) continue;
      if (name === "pressureHpa") setPressure(fetchedValues.pressureHpa, "measured");
      else setText(name, fetchedValues[name]);
    }
    if (form.getValues("windDirClock") === valuesAtRequest.windDirClock) {
      form.setValue("windDirClock", record.windDirClock, { shouldDirty: true });
    }
    setWeatherRecord(record);
  };

  const fillFromBarometer = async (): Promise<void> => {
    const textAtRequest = form.getValues("pressureHpa");
    const measurement = await trackRequest("barometer", measurePressure(barometer));
    if (measurement.kind !== "measured") {
      return setFailureMessage(FAILURE_MESSAGES[measurement.kind]);
    }
    if (form.getValues("pressureHpa") !== textAtRequest) return;
    setPressure(formatValue(measurement.pressureHpa, fields.pressureHpa.unit), "measured");
  };

  return {
    hasBarometer,
    pendingSource,
    failureMessage,
    weatherRecord,
    fillFromWeather,
    fillFromBarometer,
  };
};
