import { expect, it } from 'vitest';
import { computeDistanceKm } from './training-rules';

it.each([
  ['Seoul and Busan', { lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 }, 325],
  ['a point and itself', { lat: 37.5, lng: 127 }, { lat: 37.5, lng: 127 }, 0],
  ['points on either side of the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['antipodal points', { lat: 37.5, lng: 127 }, { lat: -37.5, lng: -53 }, 20_015],
])('computes the distance between %s', (_description, from, to, expectedKm) => {
  expect(Math.round(computeDistanceKm(from, to))).toBe(expectedKm);
});
