export * from "./build";
export * from "./gather";
export { BUNDLE_LIMITS } from "./layout";
export * from "./verify";
