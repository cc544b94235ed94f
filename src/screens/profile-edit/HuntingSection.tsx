import type { ReactNode } from "react";

import { NumberInput } from "../../components/form";
import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";
import type { ProfileFields } from "../../validation";

export const HuntingSection = ({ fields }: { fields: ProfileFields }): ReactNode => (
  <Section title="Hunting (optional)">
    <NumberInput name="minimumEnergyJ" label="Minimum energy" field={fields.minimumEnergyJ} />
    <HintText>Solve warns you when the bullet would arrive with less.</HintText>
  </Section>
);
