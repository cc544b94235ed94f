import type { ReactNode } from "react";

import { ChoiceField, FieldRow, NumberInput } from "../../components/form";
import { Section } from "../../components/section";
import { DRAG_MODELS, type ProfileFields } from "../../validation";

export const BulletSection = ({ fields }: { fields: ProfileFields }): ReactNode => (
  <Section title="Bullet">
    <FieldRow>
      <ChoiceField name="dragModel" label="Drag model" options={DRAG_MODELS} />
      <NumberInput name="bc" label="Ballistic coefficient" field={fields.bc} />
    </FieldRow>
    <FieldRow>
      <NumberInput name="bulletWeight" label="Bullet weight" field={fields.bulletWeight} />
      <NumberInput name="muzzleVelocity" label="Muzzle velocity" field={fields.muzzleVelocity} />
    </FieldRow>
  </Section>
);
