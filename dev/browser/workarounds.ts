import { BackHandler, Linking, Share, TextInput } from "react-native";

/** Maps the Escape key to the Android back button. */
const installBackHandler = (): void => {
  const handlers: (() => unknown)[] = [];
  document.addEventListener("keyup", ({ key }) => {
    if (key === "Escape") handlers.some((handler) => handler());
  });
  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, handler: () => unknown) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    },
  });
};

/** A browser scrolls clipped containers to reveal a focused element, which displaces the sheet. */
const preventClippedContainerScroll = (): void =>
  document.addEventListener(
    "scroll",
    ({ target }) => {
      const isClipped =
        target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden";
      if (isClipped) target.scrollTop = 0;
    },
    { capture: true },
  );

/** Supplies the phone APIs that react-native-web lacks, so that src/ needs no browser branch. */
export const installBrowserWorkarounds = (): void => {
  installBackHandler();
  preventClippedContainerScroll();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(Share, {
    share: ({ message }: { message: string }) => Promise.resolve(window.alert(message)),
  });
  Object.assign(Linking, {
    openSettings: () => Promise.resolve(window.alert("A phone opens the app's settings here.")),
  });
  // A phone draws no focus ring inside a text field.
  document.head.insertAdjacentHTML("beforeend", "<style>input:focus { outline: none }</style>");
  // Prevents the request for /favicon.ico, which the preview does not have.
  document.head.insertAdjacentHTML("beforeend", '<link rel="icon" href="data:,">');
};
