export { Air } from "./air/air";
export type { Point, Radio, RadioOptions } from "./air/radio";
