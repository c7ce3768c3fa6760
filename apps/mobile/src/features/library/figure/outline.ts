export interface Point {
  x: number;
  y: number;
}

/** The corners of a closed shape. */
export type Outline = readonly Point[];

const ROUNDING = 14;

/** Reads corners written as in an SVG polygon: "0,4 12,6 17,20". */
export function outline(corners: string): Outline {
  return corners
    .trim()
    .split(/\s+/)
    .map((corner) => {
      const [x = 0, y = 0] = corner.split(',').map(Number);
      return { x, y };
    });
}

export function mirrored(shape: Outline): Outline {
  return shape.map(({ x, y }) => ({ x: -x, y })).reverse();
}

function edgesOf(shape: Outline): [Point, Point][] {
  return shape.map((from, index) => [from, shape[(index + 1) % shape.length] ?? from]);
}

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** SVG path data for the shape, with every corner rounded into a curve. */
export function pathOf(shape: Outline): string {
  const spell = ({ x, y }: Point): string => `${+x.toFixed(1)} ${+y.toFixed(1)}`;
  const sides = edgesOf(shape).map(([from, to]) => {
    const cut = Math.min(0.5, ROUNDING / distance(from, to));
    const start = spell(between(from, to, cut));
    return { start, path: `${start}L${spell(between(to, from, cut))}Q${spell(to)} ` };
  });
  return `M${sides.map(({ path }) => path).join('')}${sides[0]?.start ?? ''}Z`;
}

/** How far the point lies outside the shape; 0 when it is inside. */
export function distanceTo(shape: Outline, point: Point): number {
  let inside = false;
  let nearest = Infinity;
  for (const [from, to] of edgesOf(shape)) {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const crosses = from.y > point.y !== to.y > point.y;
    if (crosses && point.x < from.x + (dx * (point.y - from.y)) / dy) inside = !inside;
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
    const foot = between(from, to, Math.max(0, Math.min(1, along)));
    nearest = Math.min(nearest, distance(point, foot));
  }
  return inside ? 0 : nearest;
}
