import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { computeTruedVelocity, type TruingResult } from "../../ballistics";
import { ActionButton } from "../../components/action-button";
import { AppText } from "../../components/app-text";
import { ConditionsNote } from "../../components/conditions";
import { FieldRow, FormScrollView, NumberInput } from "../../components/form";
import { HintText } from "../../components/hint-text";
import { StackScreenLayout } from "../../components/screen-layout";
import { Section } from "../../components/section";
import { WarningBox } from "../../components/warning";
import { useUnitSystem } from "../../hooks";
import { useStore, useStoreValue } from "../../store";
import {
  createTruingFields,
  createTruingFormSchema,
  type ObservedShot,
  type Profile,
} from "../../validation";
import { useAppNavigation } from "../routes";
import { useProfileSaveResult } from "../useProfileSaveResult";
import { TruingOutcome } from "./TruingOutcome";

export const TruingForm = ({ profile }: { profile: Profile }): ReactNode => {
  const navigation = useAppNavigation();
  const { actions } = useStore();
  const environment = useStoreValue(({ state }) => state.environment.get());
  const fields = createTruingFields(useUnitSystem());
  const [result, setResult] = useState<TruingResult | null>(null);
  const form = useForm({
    defaultValues: { distanceM: "", observedClicks: "" },
    resolver: zodResolver(createTruingFormSchema(fields)),
  });

  const { failureMessage, setSaveResult } = useProfileSaveResult(form.formState.isDirty, () =>
    navigation.goBack(),
  );

  const clearResult = (): void => setResult(null);

  const calculateVelocity = (shot: ObservedShot): void => {
    Keyboard.dismiss();
    setResult(computeTruedVelocity({ profile, environment, ...shot }));
  };

  const saveVelocity = (muzzleVelocity: number): void =>
    setSaveResult(actions.saveProfile(profile.id, { ...profile, muzzleVelocity }));

  const footer = (
    <>
      {failureMessage !== null && <WarningBox title={failureMessage} />}
      {result?.kind === "trued" ? (
        <ActionButton
          label="Save new velocity"
          variant="primary"
          onPress={() => saveVelocity(result.muzzleVelocity)}
        />
      ) : (
        <ActionButton
          label="Find velocity"
          variant="primary"
          onPress={() => form.handleSubmit(calculateVelocity)()}
        />
      )}
    </>
  );

  return (
    <StackScreenLayout title="True velocity" footer={footer}>
      <FormProvider {...form}>
        <FormScrollView>
          <View>
            <AppText size="large">{profile.name}</AppText>
            <ConditionsNote environment={environment} />
          </View>
          <Section title="The shot that hit">
            <FieldRow>
              <NumberInput
                name="distanceM"
                label="Range"
                field={fields.distanceM}
                onEdit={clearResult}
              />
              <NumberInput
                name="observedClicks"
                label="Elevation that hit"
                field={fields.observedClicks}
                onEdit={clearResult}
              />
            </FieldRow>
            <HintText>
              {`Shoot a group far out, on level ground. Count the ${profile.clickValue} ${profile.turretUnit} clicks up from your zero.`}
            </HintText>
          </Section>
          {result && <TruingOutcome result={result} currentVelocity={profile.muzzleVelocity} />}
        </FormScrollView>
      </FormProvider>
    </StackScreenLayout>
  );
};
