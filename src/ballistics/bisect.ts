const MAX_BISECTION_COUNT = 60;

/**
 * Returns the point, within `tolerance`, where `predicate` changes between `falseBound` and
 * `trueBound`. The bounds may be in either order.
 */
export const bisectInterval = (
  predicate: (value: number) => boolean,
  falseBound: number,
  trueBound: number,
  tolerance: number,
): number => {
  for (let count = 0; count < MAX_BISECTION_COUNT; count++) {
    if (Math.abs(trueBound - falseBound) <= 2 * tolerance) break;
    const midpoint = (falseBound + trueBound) / 2;
    if (predicate(midpoint)) trueBound = midpoint;
    else falseBound = midpoint;
  }
  return (falseBound + trueBound) / 2;
};
