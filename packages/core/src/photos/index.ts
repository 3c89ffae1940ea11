export * from "./attachable";
