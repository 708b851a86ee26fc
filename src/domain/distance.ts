import type { Coordinates } from './park';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The straight-line distance by the haversine formula, unrounded. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosines * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

/** Returns a copy of `points`, nearest to `origin` first. Ties keep their order. */
export function sortByDistance<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceKm: getDistanceKm(origin, point) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ point }) => point);
}
