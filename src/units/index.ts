export * from "./conversions";
export * from "./displayUnits";
export * from "./format";
export * from "./formatAge";
export * from "./parseNumber";
