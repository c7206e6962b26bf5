export * from "./timer";
