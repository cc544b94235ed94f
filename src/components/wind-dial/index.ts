export { WindDial } from "./WindDial";
