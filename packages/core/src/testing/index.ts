export * from "./authors";
export * from "./phones";
export * from "./prose";
