import { computeSeaLevelPressure, computeStationPressure } from "../../ballistics";
import { formatPressure } from "../../components/conditions";
import { useDialog } from "../../components/dialog";
import { useDisplayUnits } from "../../hooks";
import { formatWithSymbol } from "../../units";
import { type Conditions, isWithinLimit, LIMITS } from "../../validation";
import type { EnvironmentFormModel } from "./useEnvironmentForm";

/** A typed pressure that implies more than this at sea level is probably a forecast figure. */
const MAX_PLAUSIBLE_SEA_LEVEL_HPA = 1060;

/** Returns a function that resolves to the station pressure to save, or to null to keep editing. */
export const useStationPressureResolver = ({
  form,
  pressureOrigin,
}: EnvironmentFormModel): ((conditions: Conditions) => Promise<number | null>) => {
  const showDialog = useDialog();
  const units = useDisplayUnits();

  return async ({ pressureHpa, altitudeM }) => {
    const convertedHpa = Number(computeStationPressure(altitudeM, pressureHpa).toFixed(2));
    const isConvertible = isWithinLimit(convertedHpa, LIMITS.pressureHpa);
    const enteredText = formatPressure(pressureHpa, units);
    const convertedText = formatPressure(convertedHpa, units);

    if (pressureOrigin === "forecast") {
      if (isConvertible) return convertedHpa;
      const message = `That is ${convertedText} at this altitude, outside the limits.`;
      form.setError("pressureHpa", { message }, { shouldFocus: true });
      return null;
    }

    const isImplausible =
      altitudeM > 0 &&
      computeSeaLevelPressure(altitudeM, pressureHpa) > MAX_PLAUSIBLE_SEA_LEVEL_HPA;
    if (pressureOrigin !== "typed" || !isImplausible) return pressureHpa;

    return showDialog({
      title: `Is ${enteredText} from a forecast?`,
      message: `Forecasts give the pressure at sea level. At ${formatWithSymbol(altitudeM, units.altitude)}, that is ${convertedText} where you stand.`,
      actions: [
        {
          label: `Yes, use ${convertedText}`,
          value: convertedHpa,
          variant: "primary",
          isDisabled: !isConvertible,
        },
        { label: `No, keep ${enteredText}`, value: pressureHpa },
      ],
    });
  };
};
