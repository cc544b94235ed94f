import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  fillFields,
  getButton,
  getElevation,
  getFieldText,
  getValue,
  openEnvironment,
  pressButton,
  saveEnvironment,
  skipTime,
  waitForSheet,
} from "./driver";
import { renderApp } from "./renderApp";
import {
  createBarometerStub,
  createLocationStub,
  createWeatherStub,
  WEATHER_RECORD,
} from "./stubs";

const WEATHER_FAILURE = "Weather unavailable – enter values manually";

const openSheet = async (records = {}, services) => {
  const app = await renderApp({ reading: { distanceM: 600 }, ...records }, services);
  await openEnvironment();
  return { ...app, readEnvironment: () => app.keyValueStore.readRecord("environment") };
};

describe("fields", () => {
  test("saved conditions appear on Solve", async () => {
    await openSheet();
    await fillFields({
      Temperature: "12",
      Humidity: "45",
      Altitude: "820",
      "Station pressure": "918",
    });
    await saveEnvironment();
    expect(getValue("Environment")).toBe("12 °C · 918 hPa, 45 % · 820 m");
  });

  test("the sheet opens again after it has closed", async () => {
    await openSheet();
    await saveEnvironment();
    await openEnvironment();
    expect(getButton("Save conditions")).toBeOnTheScreen();
  });

  test("conditions are flagged after six hours", async () => {
    await renderApp({ environment: {} });
    await skipTime(6 * 3_600_000);
    expect(screen.getByText("! Set 6 h ago")).toBeOnTheScreen();
  });

  test("1,500 m of altitude is not 1.5", async () => {
    const app = await openSheet();
    await fillFields({ Altitude: "1,500" });
    await saveEnvironment();
    expect(app.readEnvironment().altitudeM).toBe(1500);
  });

  test("−15 °C is entered without a minus key", async () => {
    const app = await openSheet();
    await fillFields({ Temperature: "15" });
    await pressButton("Change sign of Temperature");
    await saveEnvironment();
    expect(app.readEnvironment().tempC).toBe(-15);
  });

  test("standard air is 29.92 inHg in imperial", async () => {
    await openSheet({ appState: { unitSystem: "imperial" } });
    expect(getFieldText("Station pressure")).toBe("29.92");
  });

  test("an imperial save without edits keeps the stored pressure", async () => {
    const app = await openSheet({ appState: { unitSystem: "imperial" } });
    await saveEnvironment();
    expect(app.readEnvironment().pressureHpa).toBe(1013.25);
  });

  test("an empty field is an error and nothing is saved", async () => {
    const app = await openSheet();
    await fillFields({ Humidity: "" });
    await saveEnvironment();
    expect(screen.getByText("Enter 0 to 100 %.")).toBeOnTheScreen();
    expect(app.readEnvironment()).toBeUndefined();
  });

  test("a failed write is shown and keeps the values", async () => {
    const app = await openSheet();
    app.keyValueStore.isFull = true;
    await fillFields({ Temperature: "3" });
    await saveEnvironment();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getFieldText("Temperature")).toBe("3");
  });
});

describe("closing", () => {
  test("without edits does not ask", async () => {
    const app = await openSheet();
    await app.pressBackButton();
    await waitForSheet();
    expect(getElevation()).toBe("UP 71");
  });

  test("with edits asks, and Keep editing keeps them", async () => {
    const app = await openSheet();
    await fillFields({ Temperature: "3" });
    await app.pressBackButton();
    await pressButton("Keep editing");
    expect(getFieldText("Temperature")).toBe("3");
  });

  test("Discard saves nothing", async () => {
    await openSheet();
    await fillFields({ Temperature: "3" });
    await pressButton("Close");
    await pressButton("Discard");
    await waitForSheet();
    expect(screen.getByText("Standard air – tap to set")).toBeOnTheScreen();
  });
});

describe("altitude and pressure", () => {
  const MOUNTAIN_CLICKS = /^UP 6[34]$/;

  test("the altitude alone gives the mountain's clicks", async () => {
    await openSheet();
    await fillFields({ Temperature: "0", Altitude: "2500" });
    expect(getFieldText("Station pressure")).toBe("747");
    expect(screen.getByText("Estimated from altitude")).toBeOnTheScreen();
    await saveEnvironment();
    expect(getElevation()).toMatch(MOUNTAIN_CLICKS);
  });

  test("a pressure typed in this sheet is preserved", async () => {
    await openSheet();
    await fillFields({ "Station pressure": "760", Altitude: "2500" });
    expect(getFieldText("Station pressure")).toBe("760");
  });

  test("restoring the altitude restores the stored pressure", async () => {
    await openSheet({ environment: { altitudeM: 820, pressureHpa: 905 } });
    await fillFields({ Altitude: "82" });
    await fillFields({ Altitude: "820" });
    expect(getFieldText("Station pressure")).toBe("905");
  });

  test("a forecast figure is converted with the altitude", async () => {
    await openSheet();
    await pressButton("From a forecast?");
    await fillFields({ Temperature: "0", "Sea-level pressure": "1013", Altitude: "2500" });
    await saveEnvironment();
    expect(getElevation()).toMatch(MOUNTAIN_CLICKS);
  });

  test("a forecast figure needs the altitude", async () => {
    await openSheet();
    await pressButton("From a forecast?");
    await fillFields({ "Sea-level pressure": "1013" });
    await saveEnvironment();
    expect(screen.getByText("Enter −500 to 5500 m.")).toBeOnTheScreen();
  });

  test("leaving forecast mode does not keep the sea-level figure", async () => {
    await openSheet();
    await pressButton("From a forecast?");
    await fillFields({ "Sea-level pressure": "1013", Altitude: "2500" });
    await pressButton("Not a forecast");
    expect(getFieldText("Station pressure")).toBe("747");
  });

  test.each([
    ["Yes, use 747 hPa", 746.64],
    ["No, keep 1013 hPa", 1013],
  ])("an implausible pressure is questioned, and %j saves %d", async (answer, expectedHpa) => {
    const app = await openSheet();
    await fillFields({ Altitude: "2500", "Station pressure": "1013" });
    await pressButton("Save conditions");
    await pressButton(answer);
    expect(app.readEnvironment().pressureHpa).toBe(expectedHpa);
  });
});

describe("current weather", () => {
  const requestWeather = async (services, waitMs = 10) => {
    const app = await openSheet({}, services);
    await pressButton("Use current weather");
    await advanceTime(waitMs);
    return app;
  };

  test("a success is saved with its source and time", async () => {
    const app = await requestWeather();
    await saveEnvironment();
    expect(app.readEnvironment()).toMatchObject({ ...WEATHER_RECORD, source: "weather" });
  });

  test("an edited air value makes the source manual", async () => {
    const app = await requestWeather();
    await fillFields({ Temperature: "1" });
    await saveEnvironment();
    expect(app.readEnvironment()).toMatchObject({ source: "manual", fetchedAt: null });
  });

  test.each([
    ["denied location", { locationSource: createLocationStub({ isGranted: false }) }],
    ["a 5xx reply", { weatherSource: createWeatherStub({ failure: "503" }) }],
    ["a reply after the timeout", { weatherSource: createWeatherStub({ delayMs: 10_500 }) }],
    [
      "a record outside the limits",
      { weatherSource: createWeatherStub({ record: { ...WEATHER_RECORD, pressureHpa: 88 } }) },
    ],
  ])("%s gives the fallback and changes nothing", async (_name, services) => {
    await requestWeather(services, 11_000);
    expect(screen.getByText(WEATHER_FAILURE)).toBeOnTheScreen();
    expect(getFieldText("Temperature")).toBe("15");
  });

  test("progress is shown until the timeout", async () => {
    await requestWeather({ weatherSource: createWeatherStub({ delayMs: 60_000 }) }, 9900);
    expect(getButton("Getting weather…")).toBeDisabled();
  });

  test("a late reply fills only the fields that were not edited since", async () => {
    await requestWeather({ weatherSource: createWeatherStub({ delayMs: 3000 }) });
    await fillFields({ Temperature: "8" });
    await advanceTime(3000);
    expect([getFieldText("Temperature"), getFieldText("Humidity")]).toEqual(["8", "70"]);
  });
});

describe("barometer", () => {
  const readBarometer = async (options, waitMs = 10) => {
    const barometer = createBarometerStub(options);
    await openSheet({}, { barometer });
    await pressButton("Read barometer");
    await advanceTime(waitMs);
    return barometer;
  };

  test("is hidden on a phone without one", async () => {
    await openSheet({}, { barometer: createBarometerStub({ isAvailable: false }) });
    expect(getButton("Use current weather")).toBeOnTheScreen();
    expect(screen.queryByText("Read barometer")).toBeNull();
  });

  test("fills the pressure from the first valid sample and stops the sensor", async () => {
    const barometer = await readBarometer({ samplesHpa: [0, 850.5] });
    expect(getFieldText("Station pressure")).toBe("850.5");
    expect(barometer.unsubscribe).toHaveBeenCalledTimes(1);
  });

  test("its pressure is preserved when the altitude changes", async () => {
    await readBarometer();
    await fillFields({ Altitude: "2500" });
    expect(getFieldText("Station pressure")).toBe("850.5");
  });

  test("a late sample does not overwrite a typed pressure", async () => {
    await readBarometer({ delayMs: 2000 });
    await fillFields({ "Station pressure": "900" });
    await advanceTime(2000);
    expect(getFieldText("Station pressure")).toBe("900");
  });

  test.each([
    [{ isGranted: false }, /^Barometer access is off/],
    [{ samplesHpa: [] }, /^The barometer gave no reading/],
  ])("%j gives a message and changes nothing", async (options, expectedMessage) => {
    await readBarometer(options, 5000);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getFieldText("Station pressure")).toBe("1013.25");
  });
});
