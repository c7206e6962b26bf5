export * from "./daily-goal";
export * from "./heatmap";
export * from "./review-stats";
export * from "./streaks";
export * from "./trend";
