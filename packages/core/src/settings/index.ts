export * from "./daily-goal-form";
export * from "./selectors";
