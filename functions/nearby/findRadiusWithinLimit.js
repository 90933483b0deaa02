const MAX_STEPS = 14;
const INTERPOLATION_STEPS = 3;
const ACCEPTED_SHORTFALL = 20;

/**
 * Returns `maxRadius` if `countDocuments(maxRadius)` is at most `limit`, otherwise a smaller
 * radius whose count is just below `limit`. The count at `minRadius` is taken to be 0.
 */
export async function findRadiusWithinLimit({ countDocuments, minRadius, maxRadius, limit }) {
  let low = { radius: minRadius, count: 0 };
  let high = { radius: maxRadius, count: await countDocuments(maxRadius) };
  if (high.count <= limit) return maxRadius;

  const targetCount = limit - ACCEPTED_SHORTFALL / 2;
  for (let step = 0; step < MAX_STEPS && low.count < limit - ACCEPTED_SHORTFALL; step += 1) {
    // Interpolating the area converges fast on an even density; bisection handles clusters.
    const radius =
      step < INTERPOLATION_STEPS
        ? interpolateRadius(low, high, targetCount)
        : (low.radius + high.radius) / 2;
    const sample = { radius, count: await countDocuments(radius) };
    if (sample.count <= limit) low = sample;
    else high = sample;
  }
  return low.radius;
}

function interpolateRadius(low, high, targetCount) {
  const fraction = (targetCount - low.count) / (high.count - low.count);
  return Math.sqrt(low.radius ** 2 + fraction * (high.radius ** 2 - low.radius ** 2));
}
