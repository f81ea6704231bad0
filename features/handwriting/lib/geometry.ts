import type { Point } from '../types';

/** Points spaced evenly along a stroke, flat as x0, y0, x1, y1… */
export type Line = number[];

export function resample(points: Point[], count: number): Line {
  const reached = [0];
  for (let i = 1; i < points.length; i++) {
    reached.push(reached[i - 1] + Math.hypot(points[i][0] - points[i - 1][0], points[i][1] - points[i - 1][1]));
  }
  const line: Line = [];
  let at = 0;
  for (let k = 0; k < count; k++) {
    const target = (reached[points.length - 1] * k) / (count - 1);
    while (at < points.length - 2 && reached[at + 1] < target) at++;
    const next = Math.min(at + 1, points.length - 1);
    const t = (target - reached[at]) / (reached[next] - reached[at] || 1);
    line.push(
      points[at][0] + t * (points[next][0] - points[at][0]),
      points[at][1] + t * (points[next][1] - points[at][1]),
    );
  }
  return line;
}

export function meanDistance(a: Line, b: Line): number {
  let sum = 0;
  for (let i = 0; i < a.length; i += 2) sum += Math.sqrt((a[i] - b[i]) ** 2 + (a[i + 1] - b[i + 1]) ** 2);
  return (sum * 2) / a.length;
}
