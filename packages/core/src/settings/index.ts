export * from "./daily-goal-form";
export * from "./selectors";
export * from "./time-of-day";
export * from "./time-zones";
