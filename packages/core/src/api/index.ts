export * from "./api-client";
export * from "./request-error";
export type * from "./types";
