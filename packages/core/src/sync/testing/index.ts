export * from "./memoryRelay";
export * from "./onlinePhones";
export * from "./standIn";
export * from "./until";
