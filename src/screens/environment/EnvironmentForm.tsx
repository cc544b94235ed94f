import { type ReactNode, useEffect, useState } from "react";
import { FormProvider } from "react-hook-form";
import { View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { AppText } from "../../components/app-text";
import { FormScrollView } from "../../components/form";
import { IconButton } from "../../components/icon-button";
import { PinnedFooter } from "../../components/screen-layout";
import { WarningBox, WRITE_FAILURE_MESSAGE } from "../../components/warning";
import { useElapsedMs, useUnitSystem } from "../../hooks";
import { useStore } from "../../store";
import { formatAge } from "../../units";
import { type Conditions, createEnvironmentFormValues, type Environment } from "../../validation";
import { AirSection } from "./AirSection";
import { useConditionSources } from "./useConditionSources";
import { useEnvironmentForm } from "./useEnvironmentForm";
import { useStationPressureResolver } from "./useStationPressureResolver";
import { WindSection } from "./WindSection";

const AIR_FIELD_NAMES = ["tempC", "humidityPct", "altitudeM", "pressureHpa"] as const;

const SourceLabel = (props: Pick<Environment, "fetchedAt" | "updatedAt">): ReactNode => {
  const timestamp = props.fetchedAt ?? props.updatedAt;
  const age = formatAge(useElapsedMs(timestamp));
  return (
    <AppText isCompact size="small" tone="muted" className="flex-1 text-right">
      {timestamp === null ? "Standard air" : `${props.fetchedAt ? "Weather" : "Manual"} · ${age}`}
    </AppText>
  );
};

type Props = {
  onDirtyChange: (isDirty: boolean) => void;
  onRequestClose: () => void;
  onSaved: () => void;
};

export const EnvironmentForm = ({ onDirtyChange, onRequestClose, onSaved }: Props): ReactNode => {
  const { state, actions } = useStore();
  const unitSystem = useUnitSystem();
  const [initial] = useState(() => state.environment.get());
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const model = useEnvironmentForm(initial);
  const sources = useConditionSources(model);
  const resolveStationPressure = useStationPressureResolver(model);
  const { form, fields } = model;
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const baseline = sources.weatherRecord ?? initial;

  /** The conditions count as fetched weather until an air value is edited. */
  const getFetchedAt = (): string | null => {
    const baselineValues = createEnvironmentFormValues(baseline, unitSystem);
    const isEdited = AIR_FIELD_NAMES.some((name) => form.getValues(name) !== baselineValues[name]);
    return isEdited ? null : baseline.fetchedAt;
  };

  const saveConditions = async (conditions: Conditions): Promise<void> => {
    const pressureHpa = await resolveStationPressure(conditions);
    if (pressureHpa === null) return;
    const isSaved = actions.saveConditions({ ...conditions, pressureHpa }, getFetchedAt());
    setHasWriteFailed(!isSaved);
    if (isSaved) onSaved();
  };

  return (
    <FormProvider {...form}>
      <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={onRequestClose}>
        <View className="flex-row items-center gap-2 pl-4">
          <AppText isCompact role="heading" size="heading">
            ENVIRONMENT
          </AppText>
          <SourceLabel fetchedAt={baseline.fetchedAt} updatedAt={initial.updatedAt} />
          <IconButton icon="close" label="Close" onPress={onRequestClose} />
        </View>
        <FormScrollView isInSheet>
          <AirSection model={model} sources={sources} />
          <WindSection speedField={fields.windSpeedMs} />
        </FormScrollView>
        <PinnedFooter>
          {hasWriteFailed && <WarningBox title={WRITE_FAILURE_MESSAGE} />}
          <ActionButton
            label="Save conditions"
            variant="primary"
            onPress={() => form.handleSubmit(saveConditions)()}
          />
        </PinnedFooter>
      </View>
    </FormProvider>
  );
};
