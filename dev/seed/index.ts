export type { SeedOptions } from "./seed-context";
export { createSeedData } from "./seed-data";
