export * from "./memoryRelay";
export * from "./standIn";
export * from "./until";
