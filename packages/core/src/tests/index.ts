export * from "./factories";
export * from "./form-errors";
export * from "./run-action";
