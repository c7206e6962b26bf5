export * from "./log";
export * from "./new-session";
export * from "./session-form";
export * from "./totals";
