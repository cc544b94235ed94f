import type { ReactNode } from "react";
import { Linking } from "react-native";

import { ActionButton } from "../../components/action-button";
import { Icon } from "../../components/icon";
import { MessagePanel } from "../../components/message-panel";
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

type Props = {
  failure: LinkFailure;
  /** No device is listed, so the failure is the screen's main content. */
  isMainContent?: boolean;
};

export const FailureNotice = ({ failure, isMainContent = false }: Props): ReactNode => {
  const settingsButton = failure === "permissionDenied" && (
    <ActionButton isSmall label="Open settings" onPress={() => Linking.openSettings()} />
  );
  return isMainContent ? (
    <MessagePanel
      illustration={<Icon name="bluetooth" size={72} tone="warning" />}
      {...FAILURE_TEXTS[failure]}
    >
      {settingsButton}
    </MessagePanel>
  ) : (
    <WarningBox {...FAILURE_TEXTS[failure]}>{settingsButton}</WarningBox>
  );
};
