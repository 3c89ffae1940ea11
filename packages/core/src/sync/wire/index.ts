export * from "./relay";
export * from "./reports";
export * from "./routes";
