const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  return executablePath;
};

const getLaunchOptions = () => ({ executablePath: findChromium(), args: ["--disable-quic"] });

module.exports = { getLaunchOptions };
