import { useWatch } from "react-hook-form";

import {
  parseFieldText,
  type ProfileFields,
  type ProfileFormValues,
  type ProfileNumberFieldName,
} from "../../validation";

/** The field's current value in stored units, or null while it is empty or invalid. */
export const useFieldValue = (fields: ProfileFields, name: ProfileNumberFieldName): number | null =>
  parseFieldText(useWatch<ProfileFormValues, ProfileNumberFieldName>({ name }), fields[name]);
