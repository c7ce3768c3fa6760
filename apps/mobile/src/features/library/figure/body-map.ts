import type { BodySide, MuscleGroupId } from '@spotset/core/library';
import { muscleShapes, silhouette } from './body-shapes';
import { distanceTo, mirrored, pathOf, type Point } from './outline';

/** A thumb is wider than a forearm on the chart, so a tap this near to a muscle still means it. */
const REACH = 18;

function pathsOf(side: BodySide): ReadonlyMap<MuscleGroupId, string> {
  const paths = new Map<MuscleGroupId, string>();
  for (const { group, half } of muscleShapes[side]) {
    paths.set(group, (paths.get(group) ?? '') + pathOf(half) + pathOf(mirrored(half)));
  }
  return paths;
}

export const silhouettePath = pathOf(silhouette);
const musclePaths = { front: pathsOf('front'), back: pathsOf('back') };

/** One path for all of these groups that can be seen from the side. */
export function musclesPath(side: BodySide, groups: readonly MuscleGroupId[]): string {
  return groups.map((group) => musclePaths[side].get(group) ?? '').join('');
}

export function muscleAt(side: BodySide, { x, y }: Point): MuscleGroupId | undefined {
  const point = { x: Math.abs(x), y };
  return muscleShapes[side]
    .map(({ group, half }) => ({ group, distance: distanceTo(half, point) }))
    .filter(({ distance }) => distance <= REACH)
    .sort((a, b) => a.distance - b.distance)[0]?.group;
}
