import "../../global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";

import type { AppServices } from "../services";
import { App } from "./App";

export const registerApp = (
  services: AppServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void => {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Wrapper>
      <App services={services} />
    </Wrapper>
  ));
};
