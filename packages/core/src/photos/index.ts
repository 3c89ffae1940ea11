export { attachablePhotoSize } from "./attachable";
export type * from "./codec";
export * from "./flattenPng";
export * from "./limits";
export * from "./photoFailure";
export * from "./preparePhoto";
export * from "./readImageHeader";
