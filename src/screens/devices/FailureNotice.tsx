import type { ReactNode } from "react";
import { Linking } from "react-native";

import { ActionButton } from "../../components/action-button";
import { WarningBox } from "../../components/warning";
import type { LinkFailure } from "../../services/range-link";

const FAILURE_TEXTS: Record<LinkFailure, { title: string; message: string }> = {
  bluetoothOff: {
    title: "Turn on Bluetooth",
    message: "Your rangefinder sends its ranges over Bluetooth. Turn it on, then try again.",
  },
  permissionDenied: {
    title: "Bluetooth permission needed",
    message:
      "Turretline needs Bluetooth to find your rangefinder and receive its ranges. Allow it in the settings. Android calls it Nearby devices, or Location on older phones.",
  },
  locationServicesOff: {
    title: "Turn on Location",
    message:
      "This phone finds Bluetooth devices only while Location is on. Turn it on in the quick settings, then try again.",
  },
  unsupported: {
    title: "No Bluetooth on this phone",
    message: "It cannot connect to a rangefinder. You can still type the range on Solve.",
  },
  scanFailed: {
    title: "Could not scan",
    message: "The phone limits how often an app may scan. Wait 30 seconds, then try again.",
  },
  connectionFailed: {
    title: "Could not connect",
    message: "Wake the device, bring it close and close its maker's app. Then tap it again.",
  },
  serviceMissing: {
    title: "This model is not supported",
    message: "It connected, but does not send ranges in a way that Turretline knows.",
  },
};

export const FailureNotice = ({ failure }: { failure: LinkFailure }): ReactNode => (
  <WarningBox {...FAILURE_TEXTS[failure]}>
    {failure === "permissionDenied" && (
      <ActionButton isSmall label="Open settings" onPress={() => Linking.openSettings()} />
    )}
  </WarningBox>
);
