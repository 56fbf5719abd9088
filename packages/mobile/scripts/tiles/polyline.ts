// Measures and resamples lines of projected points.
import type { Point } from './mercator';

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns points along `line` that are `step` apart, from its first point. */
export function resampleLine(line: Point[], step: number): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  line.forEach((start, index) => {
    const end = line[index + 1];
    if (!end) return;
    const length = measureDistance(start, end);
    for (; offset < length; offset += step) {
      const ratio = offset / length;
      samples.push([
        start[0] + (end[0] - start[0]) * ratio,
        start[1] + (end[1] - start[1]) * ratio,
      ]);
    }
    offset -= length;
  });
  return samples;
}

/** Joins lines that share an end point. The map splits a street into many. */
export function joinLines(lines: Point[][]): Point[][] {
  const remainingLines = [...lines];
  const chains: Point[][] = [];

  function extendChain(chain: Point[]): Point[] {
    const endKey = String(chain.at(-1));
    const index = remainingLines.findIndex(line =>
      [line[0], line.at(-1)].map(String).includes(endKey)
    );
    const [line] = index < 0 ? [] : remainingLines.splice(index, 1);
    if (!line) return chain;
    const orientedLine = String(line[0]) === endKey ? line : reverseLine(line);
    return extendChain([...chain, ...orientedLine.slice(1)]);
  }

  for (let line = remainingLines.pop(); line; line = remainingLines.pop()) {
    chains.push(extendChain(reverseLine(extendChain(line))));
  }
  return chains;
}

export function reverseLine(line: Point[]): Point[] {
  return [...line].reverse();
}
