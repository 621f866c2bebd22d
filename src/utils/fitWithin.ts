interface Dimensions {
  width: number;
  height: number;
}

/** Scales down, never up, until the longer side is at most `maxSide`. */
export function fitWithin(
  { width, height }: Dimensions,
  maxSide: number,
): Dimensions {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
