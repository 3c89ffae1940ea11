export * from "./api";
export { Exchange } from "./exchange";
