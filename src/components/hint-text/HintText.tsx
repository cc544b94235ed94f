import type { ReactNode } from "react";

import { AppText } from "../app-text";

type Props = { children: string; isCentered?: boolean };

export const HintText = ({ children, isCentered = false }: Props): ReactNode => (
  <AppText size="small" tone="muted" className={isCentered ? "text-center" : "text-left"}>
    {children}
  </AppText>
);
