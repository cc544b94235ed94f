import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { computeClickAngle } from "../../ballistics";
import { ChoiceField, FieldRow, NumberInput } from "../../components/form";
import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";
import { SegmentedControl } from "../../components/segmented-control";
import { useUnitSystem } from "../../hooks";
import { formatNumber, type UnitSystem } from "../../units";
import {
  type ProfileFields,
  type ProfileFormValues,
  TURRET_UNITS,
  type TurretUnit,
} from "../../validation";
import { useFieldValue } from "./useFieldValue";

const DEFAULT_CLICK_VALUES: Record<TurretUnit, number> = { MOA: 0.25, MIL: 0.1 };
const COMMON_CLICK_VALUES: Record<TurretUnit, number[]> = {
  MOA: [0.125, 0.25, 0.5, 1],
  MIL: [0.05, 0.1, 0.2],
};

/** 100 m is 10 000 cm, and 100 yd is 3600 in. */
const describeClick = (clickAngle: number, unitSystem: UnitSystem): string =>
  unitSystem === "metric"
    ? `One click moves the impact ${formatNumber(clickAngle * 10_000, 2)} cm at 100 m.`
    : `One click moves the impact ${formatNumber(clickAngle * 3600, 2)} in at 100 yd.`;

export const ScopeSection = ({ fields }: { fields: ProfileFields }): ReactNode => {
  const { setValue, control } = useFormContext<ProfileFormValues>();
  const unitSystem = useUnitSystem();
  const turretUnit = useWatch({ control, name: "turretUnit" });
  const clickValue = useFieldValue(fields, "clickValue");

  const setClickValue = (value: number): void =>
    setValue("clickValue", String(value), { shouldDirty: true, shouldValidate: true });

  return (
    <Section title="Scope">
      <FieldRow>
        <NumberInput name="sightHeight" label="Sight height" field={fields.sightHeight} />
        <NumberInput name="zeroRange" label="Zero range" field={fields.zeroRange} />
      </FieldRow>
      <FieldRow>
        <ChoiceField
          name="turretUnit"
          label="Turret unit"
          options={TURRET_UNITS}
          // 0.25 is valid in both units, so the previous value cannot be kept safely.
          onEdit={(unit) => setClickValue(DEFAULT_CLICK_VALUES[unit])}
        />
        <NumberInput
          name="clickValue"
          label="Click value"
          field={fields.clickValue}
          isUnitHidden={turretUnit === null}
        />
      </FieldRow>
      {turretUnit && (
        <SegmentedControl
          label="Common click values"
          options={COMMON_CLICK_VALUES[turretUnit]}
          value={clickValue}
          onChange={setClickValue}
          formatOption={(value) => `${value} ${turretUnit}`}
        />
      )}
      {turretUnit && clickValue !== null && (
        <HintText>
          {describeClick(computeClickAngle({ turretUnit, clickValue }), unitSystem)}
        </HintText>
      )}
    </Section>
  );
};
