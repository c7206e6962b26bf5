export * from "./avatars";
export * from "./coin-history";
export * from "./coins";
export * from "./title-catalog";
export * from "./titles";
