export * from "./material-form";
export * from "./selectors";
