export { createSeedData } from "./seed-data";
export { storeTables } from "./store-tables";
