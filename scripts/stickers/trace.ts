export type Point = [x: number, y: number];

type IsFilled = (x: number, y: number) => boolean;

const SMOOTHING = 6;
const TOLERANCE = 0.1;

/** The outer boundary of each island in a square bitmap, along pixel corners. Holes are left out. */
export function traceOutlines(size: number, isFilled: IsFilled): Point[][] {
  function isInside(x: number, y: number) {
    return x >= 0 && y >= 0 && x < size && y < size && isFilled(x, y);
  }
  const tracedTops = new Set<number>();
  const outlines: Point[][] = [];
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if (!isInside(x, y) || isInside(x, y - 1) || tracedTops.has(y * size + x)) continue;
      const outline = walkAround([x, y], isInside);
      for (const [px, py] of outline) tracedTops.add(py * size + px);
      if (isClockwise(outline)) outlines.push(outline);
    }
  }
  return outlines;
}

// Keeps the filled pixels on the right hand.
function walkAround(start: Point, isFilled: IsFilled): Point[] {
  const points: Point[] = [];
  let [x, y] = start;
  let [dx, dy] = [1, 0];
  do {
    points.push([x, y]);
    x += dx;
    y += dy;
    const aheadRight = isFilled(x + (dx - dy - 1) / 2, y + (dy + dx - 1) / 2);
    const aheadLeft = isFilled(x + (dx + dy - 1) / 2, y + (dy - dx - 1) / 2);
    if (!aheadRight) [dx, dy] = [-dy, dx];
    else if (aheadLeft) [dx, dy] = [dy, -dx];
  } while (x !== start[0] || y !== start[1]);
  return points;
}

function isClockwise(ring: Point[]): boolean {
  const area = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = pointAt(ring, index + 1);
    return sum + x * nextY - nextX * y;
  }, 0);
  return area > 0;
}

/** A short closed path of quadratic curves that follows a dense ring of points. */
export function smoothPath(ring: Point[]): string {
  const points = blur(blur(ring));
  let d = `M${format(pointAt(points, 0))}Q`;
  for (let from = 0; from < points.length;) {
    let to = from + 1;
    while (to < points.length && fits(points, from, to + 1)) to++;
    d += `${format(controlPoint(points, from, to))} ${format(pointAt(points, to))} `;
    from = to;
  }
  return `${d.trimEnd()}z`;
}

function blur(ring: Point[]): Point[] {
  const count = 2 * SMOOTHING + 1;
  return ring.map((_, index) => {
    const near = Array.from({ length: count }, (_, step) =>
      pointAt(ring, index + step - SMOOTHING),
    );
    return near.reduce(([sumX, sumY], [x, y]) => [sumX + x / count, sumY + y / count], [0, 0]);
  });
}

// The control point that takes the curve through the middle point of the stretch.
function controlPoint(ring: Point[], from: number, to: number): Point {
  const [ax, ay] = pointAt(ring, from);
  const [mx, my] = pointAt(ring, (from + to) / 2);
  const [bx, by] = pointAt(ring, to);
  return [2 * mx - (ax + bx) / 2, 2 * my - (ay + by) / 2];
}

function fits(ring: Point[], from: number, to: number): boolean {
  const [ax, ay] = pointAt(ring, from);
  const [cx, cy] = controlPoint(ring, from, to);
  const [bx, by] = pointAt(ring, to);
  const stretch = Array.from({ length: 2 * (to - from) + 1 }, (_, i) =>
    pointAt(ring, from + i / 2),
  );
  return [0.12, 0.25, 0.75, 0.88].every((t) => {
    const x = (1 - t) ** 2 * ax + 2 * t * (1 - t) * cx + t ** 2 * bx;
    const y = (1 - t) ** 2 * ay + 2 * t * (1 - t) * cy + t ** 2 * by;
    return stretch.some(([px, py]) => (px - x) ** 2 + (py - y) ** 2 < TOLERANCE ** 2);
  });
}

// Wraps around the ring; a half index lies between two points.
function pointAt(ring: Point[], index: number): Point {
  const [ax, ay] = ring.at(Math.floor(index) % ring.length) ?? [0, 0];
  const [bx, by] = ring.at(Math.ceil(index) % ring.length) ?? [0, 0];
  return [(ax + bx) / 2, (ay + by) / 2];
}

function format(point: Point): string {
  return point.map((value) => Number(value.toFixed(1))).join(" ");
}
