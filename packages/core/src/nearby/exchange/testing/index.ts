export * from "./alteringPeer";
export * from "./streamPair";
