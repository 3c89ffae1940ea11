export * from "./clock";
export * from "./crypto";
export * from "./memoryStorage";
export * from "./nodeStyleCrypto";
export * from "./sealing";
export * from "./storage";
