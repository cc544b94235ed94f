import { useState } from "react";

import { useDialog } from "../../components/dialog";
import { useStore } from "../../store";
import { isAtZero, type Profile, type ProfileDraft, ZERO_POSITION } from "../../validation";

/** Few bullets exceed this G7 BC, and it is a typical G1 BC. */
const MAX_PLAUSIBLE_G7_BC = 0.45;

/** A dialed position is a click count from the zero, so a change to any of these invalidates it. */
const TURRET_REFERENCE_FIELDS = [
  "turretUnit",
  "clickValue",
  "zeroRange",
  "zeroOffsetMm",
  "zeroTempC",
  "zeroPressureHpa",
] as const;

type SaveConfirmation = "cancelled" | "keepPosition" | "resetPosition";

/** Returns the function that asks the questions that precede a save. */
export const useSaveConfirmation = (
  original: Profile | null,
): ((draft: ProfileDraft) => Promise<SaveConfirmation>) => {
  const { selectors } = useStore();
  const showDialog = useDialog();
  const [confirmedG7Bc, setConfirmedG7Bc] = useState(
    original?.dragModel === "G7" ? original.bc : null,
  );

  const confirmDragModel = async ({ dragModel, bc }: ProfileDraft): Promise<boolean> => {
    if (dragModel !== "G7" || bc <= MAX_PLAUSIBLE_G7_BC || bc === confirmedG7Bc) return true;
    const isConfirmed = await showDialog({
      title: `Is ${bc} really a G7 figure?`,
      message:
        "That is very high for G7. Most boxes print the G1 figure, and mixing them up gives too few clicks.",
      actions: [{ label: "Yes, it is G7", value: true }],
      cancelLabel: "Go back and check",
    });
    if (isConfirmed) setConfirmedG7Bc(bc);
    return isConfirmed === true;
  };

  const needsPositionReset = (draft: ProfileDraft): boolean =>
    original !== null &&
    !isAtZero(selectors.getDialedPosition(original.id) ?? ZERO_POSITION) &&
    TURRET_REFERENCE_FIELDS.some((name) => draft[name] !== original[name]);

  return async (draft) => {
    if (!(await confirmDragModel(draft))) return "cancelled";
    if (!needsPositionReset(draft)) return "keepPosition";
    const confirmation = await showDialog({
      title: "Return the turrets to zero",
      message:
        "You changed the turret or the zero, so the dialed position no longer applies. Turn both turrets back to zero first.",
      actions: [{ label: "They are at zero – save", value: "resetPosition", variant: "primary" }],
    });
    return confirmation ?? "cancelled";
  };
};
