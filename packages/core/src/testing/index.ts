export * from "./authors";
export * from "./handClock";
export * from "./jpeg";
export * from "./phones";
export * from "./prose";
export * from "./simulationCrypto";
