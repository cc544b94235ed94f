import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  selectOption,
  fillFields,
  fillCheckProfile,
  getButton,
  getElevation,
  getFieldText,
  openProfileAction,
  openTab,
  pressButton,
} from "./driver";
import { CHECK_PROFILE, createProfiles } from "./fixtures/records";
import { renderApp } from "./renderApp";

const IMPERIAL = { appState: { unitSystem: "imperial" } };

const openEditor = async (records) => {
  const app = await renderApp(records);
  await openProfileAction("Check rifle", "Edit");
  return { ...app, readProfile: () => app.keyValueStore.readRecord("profile/profile-1") };
};

const openNewProfile = async (records) => {
  const app = await renderApp(records);
  await openTab("Profiles");
  await pressButton("Add");
  return app;
};

describe("typed numbers", () => {
  test.each(["0,475", ".475", " 0.475 "])("%j is a BC of 0.475", async (text) => {
    const app = await openEditor({ profiles: [{ ...CHECK_PROFILE, bc: 0.3 }] });
    await fillFields({ "Ballistic coefficient": text });
    await pressButton("Save profile");
    expect(app.readProfile().bc).toBe(0.475);
  });

  test("2,700 ft/s is 822.96 m/s", async () => {
    const app = await openEditor(IMPERIAL);
    await fillFields({ "Muzzle velocity": "2,700" });
    await pressButton("Save profile");
    expect(app.readProfile().muzzleVelocity).toBe(822.96);
  });

  test("five imperial open-and-save rounds change no value", async () => {
    const app = await renderApp(IMPERIAL);
    for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
      await openProfileAction("Check rifle", "Edit");
      await pressButton("Save profile");
    }
    expect(app.keyValueStore.readCollection("profile")).toMatchObject([
      { muzzleVelocity: 823, sightHeight: 38, zeroRange: 100, caliberLabel: "" },
    ]);
  });

  test.each([
    [{}, "Click value", "", "Enter 0.05 to 1 MOA."],
    [{}, "Muzzle velocity", "2700", "Enter 150 to 1500 m/s."],
    [IMPERIAL, "Muzzle velocity", "250", "Enter 493 to 4921 ft/s."],
    [{}, "Sight height", "4cm", "Not a number. Enter 10 to 150 mm."],
    [{}, "Twist, per turn", "1", "Enter 3 to 60 in."],
    [{}, "Minimum energy", "0", "Enter 1 to 20000 J."],
    [{}, "Name", "  ", "Enter a name."],
    [{}, "Name", "x".repeat(31), "Use up to 30 characters."],
  ])(
    "with %j, %s of %j gives %j and keeps the text",
    async (records, label, text, expectedError) => {
      const app = await openEditor(records);
      await fillFields({ [label]: text });
      await pressButton("Save profile");
      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(getFieldText(label)).toBe(text);
      expect(app.readProfile()).toEqual(CHECK_PROFILE);
    },
  );

  test("a zero that the bullet cannot reach is an error", async () => {
    await openEditor();
    await fillFields({
      "Ballistic coefficient": "0.05",
      "Muzzle velocity": "150",
      "Zero range": "600",
    });
    await pressButton("Save profile");
    expect(screen.getByText("This bullet does not get that far.")).toBeOnTheScreen();
  });
});

describe("names", () => {
  test.each(["CHECK RIFLE", "  Check   rifle "])("%j is a duplicate", async (name) => {
    await openNewProfile();
    await fillCheckProfile(name);
    await pressButton("Save profile");
    expect(screen.getByText("Another profile has this name.")).toBeOnTheScreen();
  });

  test.each(["Горная винтовка Müller-Šťastný", "e\u0301".repeat(30)])(
    "the 30-character name %j survives a restart",
    async (name) => {
      const app = await openEditor();
      await fillFields({ Name: name });
      await pressButton("Save profile");
      await app.restart();
      expect(screen.getByText(name.normalize("NFC"))).toBeOnTheScreen();
    },
  );
});

describe("a new profile", () => {
  test("has neither a drag model nor a turret unit", async () => {
    await openNewProfile(null);
    await pressButton("Save profile");
    expect(screen.getByText("Choose G1 or G7.")).toBeOnTheScreen();
    expect(screen.getByText("Choose MOA or MIL.")).toBeOnTheScreen();
  });

  test("appears in the list and does not replace the active one", async () => {
    await openNewProfile();
    await fillCheckProfile("Second rifle");
    await pressButton("Save profile");
    expect(screen.getByRole("radio", { name: "Second rifle" })).not.toBeChecked();
  });

  test("is created once by a double tap on Save", async () => {
    const app = await openNewProfile({ profiles: createProfiles(3) });
    await fillCheckProfile();
    fireEvent.press(getButton("Save profile"));
    fireEvent.press(getButton("Save profile"));
    await advanceTime(0);
    expect(app.keyValueStore.readCollection("profile")).toHaveLength(4);
  });
});

describe("turret and drag model", () => {
  test("changing the turret unit sets its usual click value", async () => {
    await openEditor();
    await selectOption("MIL");
    expect(getFieldText("Click value")).toBe("0.1");
  });

  test("selecting a common click value fills the field", async () => {
    await openEditor();
    await selectOption("0.125 MOA");
    expect(getFieldText("Click value")).toBe("0.125");
  });

  test("a G7 BC above 0.45 is questioned once", async () => {
    const app = await openEditor();
    await selectOption("G7");
    await pressButton("Save profile");
    expect(app.readProfile().dragModel).toBe("G1");
    await pressButton("Yes, it is G7");
    await openProfileAction("Check rifle", "Edit");
    await pressButton("Save profile");
    expect(getButton("Add")).toBeOnTheScreen();
    expect(app.readProfile().dragModel).toBe("G7");
  });
});

describe("leaving", () => {
  test("without edits does not ask", async () => {
    await openEditor();
    await pressButton("Back");
    expect(getButton("Add")).toBeOnTheScreen();
  });

  test("Keep editing keeps the text", async () => {
    const app = await openEditor();
    await fillFields({ Name: "Renamed" });
    await app.pressBackButton();
    await pressButton("Keep editing");
    expect(getFieldText("Name")).toBe("Renamed");
  });

  test("Discard returns to the unchanged list", async () => {
    await openEditor();
    await fillFields({ Name: "Renamed" });
    await pressButton("Back");
    await pressButton("Discard");
    expect(screen.getByRole("radio", { name: "Check rifle" })).toBeOnTheScreen();
  });
});

describe("barrel", () => {
  test("the form names what spin drift still needs", async () => {
    await openEditor();
    await fillFields({ "Twist, per turn": "10" });
    expect(screen.getByText(/It needs: bullet diameter, bullet length\./)).toBeOnTheScreen();
  });

  test("the form shows the stability factor", async () => {
    await openEditor();
    await fillFields({ "Twist, per turn": "10", "Bullet diameter": "7.82", "Bullet length": "31" });
    expect(screen.getByText(/^Stability factor 2\.44: stable/)).toBeOnTheScreen();
  });
});

describe("zero details", () => {
  test("open for a zero beyond 200 m", async () => {
    await openEditor();
    await fillFields({ "Zero range": "200" });
    expect(screen.queryByLabelText("Zero-day pressure")).toBeNull();
    await fillFields({ "Zero range": "201" });
    expect(screen.getByLabelText("Zero-day pressure")).toBeOnTheScreen();
  });

  test("a 300 m zero in standard air needs 42 clicks at 600 m in mountain air", async () => {
    await openEditor({ environment: { tempC: 0, pressureHpa: 747 }, reading: { distanceM: 600 } });
    await fillFields({
      "Zero range": "300",
      "Zero-day temperature": "15",
      "Zero-day pressure": "1013.25",
    });
    await pressButton("Save profile");
    await openTab("Solve");
    expect(getElevation()).toBe("UP 42");
  });

  test("an impact 40 mm high needs DOWN 6 at the zero range", async () => {
    await openEditor({ reading: { distanceM: 100 } });
    await pressButton("Add zero details");
    await fillFields({ "Impact height at zero range": "40" });
    await pressButton("Save profile");
    await openTab("Solve");
    expect(getElevation()).toBe("DOWN 6");
  });

  test("the present conditions can be copied", async () => {
    const app = await openEditor({ environment: { tempC: -4, pressureHpa: 880 } });
    await pressButton("Add zero details");
    await pressButton("Copy present conditions");
    await pressButton("Save profile");
    expect(app.readProfile()).toMatchObject({ zeroTempC: -4, zeroPressureHpa: 880 });
  });

  test("a temperature without a pressure is an error", async () => {
    await openEditor();
    await pressButton("Add zero details");
    await fillFields({ "Zero-day temperature": "15" });
    await pressButton("Save profile");
    expect(screen.getByText("Enter both zero-day values, or neither.")).toBeOnTheScreen();
  });
});
