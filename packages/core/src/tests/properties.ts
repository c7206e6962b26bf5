import fc from "fast-check";

import { addDays } from "../dates";

/** A fixed seed makes every run of a property test check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

/** A date from 1990 to 2099. */
export const localDateArbitrary = fc.nat(40_000).map((offset) => addDays("1990-01-01", offset));
