import { act, fireEvent, screen } from "@testing-library/react-native";

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Moves the clock without running every timer in between, then runs the next one-second tick. */
export const skipTime = async (durationMs) => {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
};

const pressElement = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
};

export const getButton = (name) => screen.getByRole("button", { name });
export const pressButton = (name) => pressElement("button", name);
export const selectOption = (name) => pressElement("radio", name);
export const toggleSwitch = (name) => pressElement("switch", name);
export const openTab = (name) => pressElement("tab", name);

export const getFieldText = (label) => screen.getByLabelText(label).props.value;

export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
};

/** The value part of an accessibility label of the form "<name>: <value>", or null if absent. */
export const getValue = (name) => {
  const element = screen.queryByLabelText(new RegExp(`^${name}: `));
  const label = element?.props["aria-label"] ?? element?.props.accessibilityLabel;
  return label?.slice(name.length + 2) ?? null;
};

export const getElevation = () => getValue("Elevation")?.replace(" clicks", "") ?? null;
export const getWindage = () => getValue("Windage")?.replace(" clicks", "") ?? null;

const KEY_LABELS = { "-": "Change sign of angle", ".": "Decimal point" };

export const typeKeys = async (text) => {
  for (const key of text) fireEvent.press(screen.getByLabelText(KEY_LABELS[key] ?? key));
  await advanceTime(0);
};

export const enterRange = async (rangeText, angleText) => {
  await pressButton(/^Range:/);
  await typeKeys(rangeText);
  if (angleText !== undefined) {
    await pressButton("Angle entry");
    await typeKeys(angleText);
  }
  await pressButton("Done");
};

export const openProfileAction = async (profileName, action) => {
  await openTab("Profiles");
  await pressButton(`Menu for ${profileName}`);
  await pressButton(action);
};

export const fillCheckProfile = async (name = "Check rifle") => {
  await selectOption("G1");
  await selectOption("MOA");
  await fillFields({
    Name: name,
    "Ballistic coefficient": "0.475",
    "Bullet weight": "168",
    "Muzzle velocity": "823",
    "Sight height": "38",
    "Zero range": "100",
  });
};

const SHEET_ANIMATION_MS = 1000;

export const waitForSheet = () => advanceTime(SHEET_ANIMATION_MS);

/** The test renderer has no layout, and the sheet animates only after it has been measured. */
const simulateLayout = (componentName, height) => {
  const [component] = screen.UNSAFE_root.findAll(({ type }) => type.name === componentName);
  const view = component.findAll(({ props }) => props.onLayout)[0];
  fireEvent(view, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
};

export const openEnvironment = async () => {
  await pressButton(/^Environment:/);
  await waitForSheet();
  simulateLayout("BottomSheetHostingContainerComponent", 844);
  simulateLayout("BottomSheetHandleContainerComponent", 24);
  await waitForSheet();
};

export const saveEnvironment = async () => {
  await pressButton("Save conditions");
  await waitForSheet();
};

export const scanForDevices = async () => {
  await openTab("Devices");
  await pressButton("Scan");
  await advanceTime(1000);
};
