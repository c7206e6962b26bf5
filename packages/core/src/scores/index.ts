export * from "./catalog";
export * from "./exam-countdown";
export * from "./exam-target-form";
export * from "./score-form";
export * from "./series";
export type { TestFormValues } from "./test-fields";
