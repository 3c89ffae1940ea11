export * from "./feed";
