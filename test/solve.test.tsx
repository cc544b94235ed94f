import { fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";

import {
  enterRange,
  getButton,
  getElevation,
  getValue,
  getWindage,
  openTab,
  pressButton,
  skipTime,
  typeKeys,
} from "./driver";
import { ATN } from "./fixtures/devices";
import { CHECK_PROFILE, createPastTimestamp, SPIN_FIELDS } from "./fixtures/records";
import { renderApp } from "./renderApp";

const MINUTE_MS = 60_000;

describe("states", () => {
  test("without a range there are no clicks to mark", async () => {
    await renderApp();
    expect(screen.getByText("No range yet")).toBeOnTheScreen();
    expect(getButton("Mark as dialed")).toBeDisabled();
  });

  test.each([
    [2000.5, 0, "Out of solver range"],
    [5.5, 44.3, "Out of solver range"],
    [300, -61, "Angle out of range"],
  ])("%d m at %d° replaces the clicks with %j", async (distanceM, angleDeg, expectedMessage) => {
    const app = await renderApp({ device: ATN, reading: { distanceM: 500 } });
    await app.sendShot(distanceM, angleDeg);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getElevation()).toBeNull();
  });

  test("a target beyond the bullet's range has no clicks", async () => {
    const profile = { ...CHECK_PROFILE, bc: 0.05, muzzleVelocity: 150 };
    await renderApp({ profiles: [profile], reading: { distanceM: 600 } });
    expect(screen.getByText("Out of solver range")).toBeOnTheScreen();
  });

  test("a transonic shot has a badge and clicks", async () => {
    await renderApp({ reading: { distanceM: 1200 } });
    expect(screen.getByText("Transonic – reduced accuracy")).toBeOnTheScreen();
    expect(getElevation()).toMatch(/^UP/);
  });

  test("a solution shows its angle, flight time, speed and energy", async () => {
    await renderApp({ reading: { distanceM: 500 } });
    expect(screen.getByText("13 MOA")).toBeOnTheScreen();
    expect(["FLIGHT", "SPEED", "ENERGY"].map(getValue)).toEqual(["0.75 s", "535 m/s", "1557 J"]);
  });

  test("energy under the minimum is flagged together with the transonic badge", async () => {
    const profile = { ...CHECK_PROFILE, minimumEnergyJ: 1000 };
    await renderApp({ profiles: [profile], reading: { distanceM: 1200 } });
    expect(screen.getByText("! LOW ENERGY")).toBeOnTheScreen();
    expect(screen.getByText("Transonic – reduced accuracy")).toBeOnTheScreen();
  });

  test("energy above the minimum is not flagged", async () => {
    const profile = { ...CHECK_PROFILE, minimumEnergyJ: 1000 };
    await renderApp({ profiles: [profile], reading: { distanceM: 500 } });
    expect(screen.queryByText("! LOW ENERGY")).toBeNull();
  });

  test("spin drift gives LEFT windage in calm air, and is named", async () => {
    await renderApp({
      profiles: [{ ...CHECK_PROFILE, ...SPIN_FIELDS }],
      reading: { distanceM: 800 },
    });
    expect(getWindage()).toMatch(/^LEFT/);
    expect(screen.getByText("with spin")).toBeOnTheScreen();
  });

  test("a no-target packet hides the clicks", async () => {
    const app = await renderApp({ device: ATN, reading: { distanceM: 500 } });
    await app.sendNoTarget();
    expect(screen.getByText("No target – range again")).toBeOnTheScreen();
    expect(getElevation()).toBeNull();
  });

  test("one tap returns from no target to the previous range", async () => {
    const app = await renderApp({ device: ATN, reading: { distanceM: 500 } });
    await app.sendNoTarget();
    await pressButton("Back to 500 m");
    expect(getElevation()).toBe("UP 52");
  });
});

describe("reading age", () => {
  test("is flagged after five minutes", async () => {
    await renderApp();
    await enterRange("500");
    await skipTime(4 * MINUTE_MS);
    expect(screen.getByText("MANUAL · 4 min ago")).toBeOnTheScreen();
    await skipTime(MINUTE_MS);
    expect(screen.getByText("MANUAL ! 5 min ago")).toBeOnTheScreen();
  });

  test("is flagged after a restart", async () => {
    await renderApp({ reading: { distanceM: 500, receivedAt: createPastTimestamp(MINUTE_MS) } });
    expect(screen.getByText("MANUAL ! 1 min ago")).toBeOnTheScreen();
  });
});

describe("keypad", () => {
  test("the clicks follow the typing", async () => {
    await renderApp();
    await pressButton("Enter range");
    await typeKeys("500");
    expect(getElevation()).toBe("UP 52");
  });

  test("a range is typed in the display unit", async () => {
    const app = await renderApp({ appState: { unitSystem: "imperial" } });
    await enterRange("500");
    expect(app.keyValueStore.readRecord("lastReading").distanceM).toBe(457.2);
  });

  test("Done with an empty range asks for one", async () => {
    await renderApp();
    await enterRange("");
    expect(screen.getByText("! Type a range")).toBeOnTheScreen();
  });

  test("a device reading does not overwrite the typing", async () => {
    const app = await renderApp({ device: ATN });
    await pressButton("Enter range");
    await typeKeys("50");
    await app.sendShot(612, -5);
    await typeKeys("0");
    await pressButton("Done");
    expect([getValue("Range"), getValue("Angle")]).toEqual(["500 m", "0°"]);
  });

  test("the back button cancels the entry", async () => {
    const app = await renderApp({ reading: { distanceM: 500 } });
    await pressButton(/^Range:/);
    await typeKeys("300");
    await app.pressBackButton();
    expect(getValue("Range")).toBe("500 m");
  });

  test("leaving Solve closes the keypad", async () => {
    await renderApp();
    await pressButton("Enter range");
    await pressButton(/^Profile:/);
    await openTab("Solve");
    expect(screen.getByText("No range yet")).toBeOnTheScreen();
  });

  test.each([
    [4, "+20°"],
    [5, "0°"],
  ])("after %i minutes a typed angle opens as %s", async (minuteCount, expectedAngle) => {
    await renderApp();
    await enterRange("400", "20");
    await skipTime(minuteCount * MINUTE_MS);
    await enterRange("500");
    expect(getValue("Angle")).toBe(expectedAngle);
  });

  test("a device's angle does not carry over", async () => {
    const app = await renderApp({ device: ATN });
    await app.sendShot(612, -25);
    await enterRange("500");
    expect(getValue("Angle")).toBe("0°");
  });

  test("an angle from before a restart does not carry over", async () => {
    await renderApp({ reading: { distanceM: 400, angleDeg: 20 } });
    await enterRange("500");
    expect(getValue("Angle")).toBe("0°");
  });
});

describe("wind", () => {
  test("the dial and the speed buttons set the windage", async () => {
    await renderApp({ reading: { distanceM: 500 } });
    for (let stepCount = 0; stepCount < 5; stepCount++) await pressButton("More wind");
    for (let stepCount = 0; stepCount < 3; stepCount++) {
      fireEvent(screen.getByRole("adjustable", { name: "Wind direction" }), "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
      });
    }
    expect(getWindage()).toBe("RIGHT 20");
  });

  test("the speed stops at 0", async () => {
    await renderApp();
    await pressButton("Less wind");
    expect(getValue("Wind")).toBe("0 m/s");
  });

  test("setting the wind does not confirm the air", async () => {
    await renderApp();
    await pressButton("More wind");
    expect(screen.getByText("Standard air – tap to set")).toBeOnTheScreen();
  });

  test.each([
    [4, 1],
    [0, 0],
  ])("after six hours a wind of %i m/s has %i age warnings", async (windSpeedMs, expectedCount) => {
    await renderApp({ environment: { windSpeedMs } });
    await skipTime(6 * 60 * MINUTE_MS);
    expect(screen.queryAllByText("! 6 h ago")).toHaveLength(expectedCount);
  });
});

describe("phone feedback", () => {
  test("a single reading gives a haptic tick and an announcement", async () => {
    const app = await renderApp({ device: ATN, environment: { windSpeedMs: 5, windDirClock: 3 } });
    await app.sendShot(500);
    expect(selectionAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "500 meters, up 52, right 20",
    );
  });

  test("the screen stays awake only while Solve is in front with a device", async () => {
    await renderApp({ device: ATN });
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await openTab("Profiles");
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test("the screen may sleep without a device", async () => {
    await renderApp();
    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  });
});
