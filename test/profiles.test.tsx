import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  selectOption,
  getButton,
  getValue,
  openProfileAction,
  openTab,
  pressButton,
} from "./driver";
import { CHECK_PROFILE, createProfiles, SPIN_FIELDS } from "./fixtures/records";
import { renderApp } from "./renderApp";

const deleteProfile = async (profileName) => {
  await openProfileAction(profileName, "Delete");
  await pressButton("Delete profile");
};

test("the empty list offers Add", async () => {
  await renderApp(null);
  await openTab("Profiles");
  expect(screen.getByText("No profiles yet")).toBeOnTheScreen();
  expect(getButton("Add")).toBeEnabled();
});

test("a row shows the caliber and the turret unit", async () => {
  await renderApp({ profiles: [{ ...CHECK_PROFILE, caliberLabel: ".308 Win" }] });
  await openTab("Profiles");
  expect(screen.getByText(".308 Win · MOA")).toBeOnTheScreen();
});

test("a tap makes a profile active, also after a restart", async () => {
  const app = await renderApp({ profiles: createProfiles(3) });
  await openTab("Profiles");
  await selectOption("Rifle 3");
  await app.restart();
  expect(getValue("Profile")).toBe("Rifle 3");
});

test("a long press opens the menu", async () => {
  await renderApp();
  await openTab("Profiles");
  fireEvent(screen.getByRole("radio", { name: "Check rifle" }), "longPress");
  await advanceTime(0);
  expect(getButton("Edit")).toBeOnTheScreen();
  expect(getButton("Delete")).toBeOnTheScreen();
});

test("the back button closes the menu", async () => {
  const app = await renderApp();
  await openTab("Profiles");
  await pressButton("Menu for Check rifle");
  await app.pressBackButton();
  expect(screen.queryByText("Edit")).toBeNull();
  expect(getButton("Add")).toBeOnTheScreen();
});

test.each([
  ["profile-2", "Rifle 2", "Rifle 3"],
  ["profile-3", "Rifle 3", "Rifle 1"],
  ["profile-1", "Rifle 2", "Rifle 1"],
])("with %s active, deleting %s leaves %s active", async (activeProfileId, name, expectedName) => {
  await renderApp({ profiles: createProfiles(3), appState: { activeProfileId } });
  await deleteProfile(name);
  await openTab("Solve");
  expect(getValue("Profile")).toBe(expectedName);
});

test("deleting the only profile leaves none active", async () => {
  await renderApp();
  await deleteProfile("Check rifle");
  await openTab("Solve");
  expect(screen.getByText("Create a profile to start")).toBeOnTheScreen();
});

test("deleting a profile deletes its dialed position", async () => {
  const app = await renderApp({ position: { elevClicks: 40 } });
  await deleteProfile("Check rifle");
  expect(app.keyValueStore.readCollection("dialedPosition")).toEqual([]);
});

test("a duplicate has the same values, a unique name and no dialed position", async () => {
  const profiles = [{ ...CHECK_PROFILE, ...SPIN_FIELDS }];
  const { keyValueStore } = await renderApp({ profiles, position: { elevClicks: 40 } });
  await openProfileAction("Check rifle", "Duplicate");
  expect(screen.getByText("Check rifle copy")).toBeOnTheScreen();
  expect(keyValueStore.readCollection("profile")[1]).toMatchObject({ bc: 0.475, ...SPIN_FIELDS });
  expect(keyValueStore.readCollection("dialedPosition")).toHaveLength(1);
});

test("Duplicate is disabled with five profiles", async () => {
  await renderApp({ profiles: createProfiles(5) });
  await openTab("Profiles");
  await pressButton("Menu for Rifle 1");
  expect(getButton("Duplicate")).toBeDisabled();
});
