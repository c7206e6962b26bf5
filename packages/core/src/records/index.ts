export * from "./collections";
export * from "./defaults";
export * from "./tables";
export type * from "./types";
