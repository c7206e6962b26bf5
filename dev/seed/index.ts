export type { SeedOptions } from "./seed-context";
export { createSeedData } from "./seed-data";
export { storeTables } from "./store-tables";
