export * from "./account-forms";
export * from "./fields";
export * from "./numbers";
export * from "./text";
export * from "./validation-codes";
