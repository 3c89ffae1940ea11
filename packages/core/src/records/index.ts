export { isWeakPoint } from "./curvePoints";
export * from "./gate";
export * from "./identifiers";
export * from "./limits";
export * from "./schemas";
export * from "./signedRecord";
export * from "./takedowns";
