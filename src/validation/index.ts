export * from "./environmentForm";
export * from "./limits";
export * from "./numberField";
export * from "./profileForm";
export * from "./profileNames";
export * from "./records";
export * from "./truingForm";
