export { registerApp } from "./registerApp";
