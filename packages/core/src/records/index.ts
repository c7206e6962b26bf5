export * from "./collections";
export * from "./comparators";
export * from "./defaults";
export * from "./memoize";
export * from "./tables";
export type * from "./types";
