import { type ReactNode, useState } from "react";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";

import { ActionButton } from "../../components/action-button";
import { FieldRow, NumberInput } from "../../components/form";
import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";
import { useStoreValue } from "../../store";
import { formatValue } from "../../units";
import type { ProfileFields, ProfileFormValues } from "../../validation";
import { useFieldValue } from "./useFieldValue";

/** Beyond this zero range, the air on the day of zeroing changes the clicks. */
const LONG_ZERO_RANGE_M = 200;

const ZERO_AIR_FIELD_NAMES = ["zeroTempC", "zeroPressureHpa"] as const;

export const ZeroDetailsSection = ({ fields }: { fields: ProfileFields }): ReactNode => {
  const { setValue, trigger, formState } = useFormContext<ProfileFormValues>();
  const environment = useStoreValue(({ state }) => state.environment.get());
  const isLongZero = (useFieldValue(fields, "zeroRange") ?? 0) > LONG_ZERO_RANGE_M;
  const [isOpen, setIsOpen] = useState(
    fields.zeroOffsetMm.storedValue !== null || fields.zeroTempC.storedValue !== null,
  );
  // The section never closes, so that no value that affects the clicks is hidden.
  if (isLongZero && !isOpen) setIsOpen(true);

  const { isSubmitted } = formState;
  const revalidateZeroAir = (): void => {
    if (isSubmitted) void trigger(ZERO_AIR_FIELD_NAMES);
  };

  const copyCurrentAir = (): void => {
    const { tempC, pressureHpa } = environment;
    const options = { shouldDirty: true };
    setValue("zeroTempC", formatValue(tempC, fields.zeroTempC.unit), options);
    setValue("zeroPressureHpa", formatValue(pressureHpa, fields.zeroPressureHpa.unit), options);
    revalidateZeroAir();
  };

  return (
    <Section title="Zero details (optional)">
      {!isOpen && (
        <ActionButton
          isSmall
          variant="subtle"
          label="Add zero details"
          onPress={() => setIsOpen(true)}
        />
      )}
      {/* Mounted while closed, so that the fields register in screen order. */}
      <View className="gap-2" style={{ display: isOpen ? "flex" : "none" }}>
        <NumberInput
          name="zeroOffsetMm"
          label="Impact height at zero range"
          field={fields.zeroOffsetMm}
        />
        <HintText>How far above the aim point it hits. Leave empty if dead on.</HintText>
        <FieldRow>
          <NumberInput
            name="zeroTempC"
            label="Zero-day temperature"
            field={fields.zeroTempC}
            onEdit={revalidateZeroAir}
          />
          <NumberInput
            name="zeroPressureHpa"
            label="Zero-day pressure"
            field={fields.zeroPressureHpa}
            onEdit={revalidateZeroAir}
          />
        </FieldRow>
        <HintText>Station pressure, not a forecast figure. It matters for a long zero.</HintText>
        <ActionButton isSmall label="Copy present conditions" onPress={copyCurrentAir} />
        {environment.updatedAt === null && (
          <HintText>The present conditions are standard air until you set them on Solve.</HintText>
        )}
      </View>
    </Section>
  );
};
