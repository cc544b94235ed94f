import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import { computeZeroAngle } from "../../ballistics";
import { ActionButton } from "../../components/action-button";
import { FieldRow, FormScrollView, TextField } from "../../components/form";
import { StackScreenLayout } from "../../components/screen-layout";
import { WarningBox } from "../../components/warning";
import { useUnitSystem } from "../../hooks";
import { useStore } from "../../store";
import {
  createProfileFields,
  createProfileFormSchema,
  createProfileFormValues,
  type ProfileDraft,
  type ProfileFormValues,
} from "../../validation";
import type { RouteProps } from "../routes";
import { UNREACHABLE_MESSAGE } from "../solverMessages";
import { useProfileSaveResult } from "../useProfileSaveResult";
import { BarrelSection } from "./BarrelSection";
import { BulletSection } from "./BulletSection";
import { HuntingSection } from "./HuntingSection";
import { ScopeSection } from "./ScopeSection";
import { useSaveConfirmation } from "./useSaveConfirmation";
import { ZeroDetailsSection } from "./ZeroDetailsSection";

export const ProfileEditScreen = ({ route, navigation }: RouteProps<"ProfileEdit">): ReactNode => {
  const { state, selectors, actions } = useStore();
  const unitSystem = useUnitSystem();
  // A new profile's id is fixed here, so that a double tap on Save cannot create two.
  const [profileId] = useState(() => route.params.profileId ?? randomUUID());
  const [original] = useState(() => selectors.getProfile(profileId));
  const confirmSave = useSaveConfirmation(original);

  const form = useForm<ProfileFormValues, unknown, ProfileDraft>({
    defaultValues: createProfileFormValues(original, unitSystem),
    resolver: (values, context, options) => {
      const otherProfiles = state.profiles.get().filter(({ id }) => id !== profileId);
      const schema = createProfileFormSchema(
        values,
        createProfileFields(original, unitSystem, values.turretUnit),
        otherProfiles.map(({ name }) => name),
      );
      return zodResolver(schema)(values, context, options);
    },
  });
  const turretUnit = useWatch({ control: form.control, name: "turretUnit" });
  const fields = createProfileFields(original, unitSystem, turretUnit);

  const { failureMessage, setSaveResult } = useProfileSaveResult(form.formState.isDirty, () =>
    navigation.popTo("Tabs", { screen: "Profiles" }),
  );

  const saveProfile = async (draft: ProfileDraft): Promise<void> => {
    if (computeZeroAngle({ profile: draft, environment: state.environment.get() }) === null) {
      return form.setError("zeroRange", { message: UNREACHABLE_MESSAGE }, { shouldFocus: true });
    }
    const confirmation = await confirmSave(draft);
    if (confirmation === "cancelled") return;
    if (confirmation === "resetPosition" && !actions.removeDialedPosition(profileId)) {
      return setSaveResult("writeFailed");
    }
    setSaveResult(actions.saveProfile(profileId, draft));
  };

  const footer = (
    <>
      {failureMessage !== null && <WarningBox title={failureMessage} />}
      <ActionButton
        label="Save profile"
        variant="primary"
        onPress={() => form.handleSubmit(saveProfile)()}
      />
    </>
  );

  return (
    <StackScreenLayout title={original ? "Edit profile" : "New profile"} footer={footer}>
      <FormProvider {...form}>
        <FormScrollView>
          <FieldRow>
            <TextField name="name" label="Name" />
            <TextField name="caliberLabel" label="Caliber (optional)" />
          </FieldRow>
          <BulletSection fields={fields} />
          <ScopeSection fields={fields} />
          <ZeroDetailsSection fields={fields} />
          <BarrelSection fields={fields} />
          <HuntingSection fields={fields} />
        </FormScrollView>
      </FormProvider>
    </StackScreenLayout>
  );
};
