export * from "./options";
export * from "./output";
export * from "./signals";
