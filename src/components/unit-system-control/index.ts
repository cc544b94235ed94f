export { UnitSystemControl } from "./UnitSystemControl";
