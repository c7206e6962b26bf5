export * from "./schedule";
export * from "./selectors";
