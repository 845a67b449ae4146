export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(first: Vector, second: Vector): number {
  return getMagnitude({ x: first.x - second.x, y: first.y - second.y, z: first.z - second.z });
}

/** Returns the angle between two directions, or 0 when either vector has zero length. */
export function getAngleDeg(first: Vector, second: Vector): number {
  const magnitudeProduct = getMagnitude(first) * getMagnitude(second);
  if (magnitudeProduct === 0) return 0;
  const cosine = (first.x * second.x + first.y * second.y + first.z * second.z) / magnitudeProduct;
  return (Math.acos(Math.min(1, Math.max(-1, cosine))) * 180) / Math.PI;
}

/** Returns the point `fraction` of the way from `start` to `end`. */
export function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}
