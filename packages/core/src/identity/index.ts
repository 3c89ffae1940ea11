export * from "./displayName";
export * from "./identity";
