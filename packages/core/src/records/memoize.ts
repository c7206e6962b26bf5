import { weakMapMemoize } from "reselect";

/** Room for several results for each of a table's 256 partitions. */
const DEFAULT_CACHE_SIZE = 1024;

/**
 * Caches `compute` by the identity of its arguments. A selector passes it only the tables or
 * partitions that it reads, so its result keeps its identity until one of those changes. A result
 * is freed with its arguments, or once it has gone unused for `maxSize` newer results.
 */
export function memoize<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  maxSize = DEFAULT_CACHE_SIZE,
): (...args: Args) => Result {
  return weakMapMemoize(compute, { maxSize });
}
