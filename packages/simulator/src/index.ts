export { Air } from "./air/air";
export type { Point, Radio, RadioOptions } from "./air/radio";
export type { SimulatedPhone } from "./phones/simulatedPhone";
export { World } from "./world";
export type { PhonePlan } from "./world";
