import { useSelector } from "@legendapp/state/react";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";

import type { AppServices } from "../services";
import { createStore, type Store } from "./createStore";

const StoreContext = createContext<Store | null>(null);

type Props = { services: AppServices; children: ReactNode };

export const StoreProvider = ({ services, children }: Props): ReactNode => {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.start(), [store]);
  return <StoreContext value={store}>{children}</StoreContext>;
};

export const useStore = (): Store => {
  const store = useContext(StoreContext);
  if (!store) throw new Error("useStore requires a StoreProvider ancestor");
  return store;
};

/** Re-renders the caller when the result of `select` changes identity. */
export const useStoreValue = <Value,>(select: (store: Store) => Value): Value => {
  const store = useStore();
  return useSelector(() => select(store));
};
