export * from "./account-service";
export * from "./email-suggestion";
