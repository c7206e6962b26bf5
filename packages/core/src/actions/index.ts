export * from "./materials";
export * from "./reviews";
export * from "./rewards";
export * from "./scores";
export * from "./sessions";
export { setDailyGoal, setExamTarget, updatePreferences } from "./settings";
export type * from "./types";
