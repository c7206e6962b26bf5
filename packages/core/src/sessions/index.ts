export * from "./log";
export * from "./session-form";
export * from "./totals";
