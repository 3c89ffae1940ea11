export { safetyCommand } from "./safety";
export { createSafetyKey, readSafetyKey } from "./safetyKey";
export { serverCommand } from "./server";
