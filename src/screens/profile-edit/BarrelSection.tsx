import type { ReactNode } from "react";

import { ChoiceField, FieldRow, NumberInput } from "../../components/form";
import { Section } from "../../components/section";
import { type ProfileFields, TWIST_DIRECTIONS } from "../../validation";
import { StabilityNote } from "./StabilityNote";

export const BarrelSection = ({ fields }: { fields: ProfileFields }): ReactNode => (
  <Section title="Barrel (optional)">
    <FieldRow>
      <NumberInput name="twist" label="Twist, per turn" field={fields.twist} />
      <ChoiceField name="twistDirection" label="Twist direction" options={TWIST_DIRECTIONS} />
    </FieldRow>
    <FieldRow>
      <NumberInput
        name="bulletDiameterMm"
        label="Bullet diameter"
        field={fields.bulletDiameterMm}
      />
      <NumberInput name="bulletLengthMm" label="Bullet length" field={fields.bulletLengthMm} />
    </FieldRow>
    <StabilityNote fields={fields} />
  </Section>
);
