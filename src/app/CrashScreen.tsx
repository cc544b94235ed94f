import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";

import { ActionButton } from "../components/action-button";
import { BlockingScreen } from "./BlockingScreen";

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
  <BlockingScreen
    title="Something went wrong"
    message="Your saved profiles and settings are safe. If this keeps happening, close the app and open it again."
    action={
      <ActionButton label="Try again" variant="primary" onPress={() => resetErrorBoundary()} />
    }
  />
);
