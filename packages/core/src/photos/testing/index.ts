export * from "./photoKinds";
export * from "./pictures";
