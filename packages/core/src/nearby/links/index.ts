export { abilitiesUnder } from "./abilities";
export type { Silence, Transport } from "./abilities";
export * from "./nearbyState";
export * from "./radioPorts";
export { Nearby } from "./nearby";
