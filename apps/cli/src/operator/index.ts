export { safetyCommand } from "./safety";
export { serverCommand } from "./server";
