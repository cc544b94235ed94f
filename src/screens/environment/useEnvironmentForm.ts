import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { computeStationPressure } from "../../ballistics";
import { getPressureDecimals } from "../../components/conditions";
import { useUnitSystem } from "../../hooks";
import { formatValue } from "../../units";
import {
  type Conditions,
  createEnvironmentFields,
  createEnvironmentFormSchema,
  createEnvironmentFormValues,
  type Environment,
  type EnvironmentFieldName,
  type EnvironmentFields,
  type EnvironmentFormValues,
  parseFieldText,
} from "../../validation";

/** Where the text in the pressure field came from. "forecast" is a sea-level pressure. */
export type PressureOrigin = "stored" | "estimated" | "typed" | "measured" | "forecast";

export type EnvironmentFormModel = {
  form: UseFormReturn<EnvironmentFormValues, unknown, Conditions>;
  fields: EnvironmentFields;
  pressureOrigin: PressureOrigin;
  setText(name: EnvironmentFieldName, text: string): void;
  setPressure(text: string, origin: PressureOrigin): void;
  handleAltitudeEdit(text: string): void;
  handlePressureEdit(): void;
  toggleForecastMode(): void;
};

/** The form's state, and the rules that couple altitude and pressure. */
export const useEnvironmentForm = (initial: Environment): EnvironmentFormModel => {
  const unitSystem = useUnitSystem();
  const [pressureOrigin, setPressureOrigin] = useState<PressureOrigin>("stored");
  const [wasAltitudeEdited, setWasAltitudeEdited] = useState(false);
  const isForecastMode = pressureOrigin === "forecast";
  const fields = createEnvironmentFields(initial, unitSystem, isForecastMode);
  const initialValues = createEnvironmentFormValues(initial, unitSystem);
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createEnvironmentFormSchema(fields)),
  });

  const setText = (name: EnvironmentFieldName, text: string): void => {
    form.setValue(name, text, { shouldDirty: true });
    form.clearErrors(name);
  };

  const setPressure = (text: string, origin: PressureOrigin): void => {
    setText("pressureHpa", text);
    setPressureOrigin(origin);
  };

  const derivePressure = (altitudeText: string): void => {
    const altitudeM = parseFieldText(altitudeText, fields.altitudeM);
    if (altitudeM === null || altitudeM === initial.altitudeM) {
      return setPressure(initialValues.pressureHpa, "stored");
    }
    const { unit } = fields.pressureHpa;
    const decimals = getPressureDecimals(unit);
    setPressure(formatValue(computeStationPressure(altitudeM), unit, decimals), "estimated");
  };

  const toggleForecastMode = (): void => {
    // A sea-level figure must not stay in the field as a station pressure, nor the reverse.
    if (isForecastMode) return derivePressure(form.getValues("altitudeM"));
    setPressure(pressureOrigin === "typed" ? form.getValues("pressureHpa") : "", "forecast");
    // The conversion needs the real altitude, and an unedited 0 is only the default.
    if (!wasAltitudeEdited && form.getValues("altitudeM") === "0") setText("altitudeM", "");
  };

  return {
    form,
    fields,
    pressureOrigin,
    setText,
    setPressure,
    handleAltitudeEdit: (text) => {
      setWasAltitudeEdited(true);
      if (pressureOrigin === "stored" || pressureOrigin === "estimated") derivePressure(text);
    },
    handlePressureEdit: () => setPressureOrigin(isForecastMode ? "forecast" : "typed"),
    toggleForecastMode,
  };
};
