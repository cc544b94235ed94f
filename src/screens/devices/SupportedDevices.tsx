import type { ReactNode } from "react";

import { HintText } from "../../components/hint-text";
import { Section } from "../../components/section";

export const SupportedDevices = (): ReactNode => (
  <Section title="Supported">
    <HintText>
      ATN (shown as ATN-LD99), SIG SAUER KILO BDX rangefinders and KILO3000BDX binoculars, Vectronix
      Terrapin X, and Uineye. With any other, type the range on Solve.
    </HintText>
  </Section>
);
