/** A repeatable pseudo-random value in [0, 1) for an integer `seed`. */
export function getNoise(seed: number): number {
  const scaled = Math.abs(Math.sin(seed + 1)) * 10_000;
  return scaled - Math.floor(scaled);
}
