export * from "./calendar";
export * from "./local-date";
export * from "./time-zone";
export * from "./units";
