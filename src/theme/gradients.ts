const createGradient = (startColor: string, endColor: string): string =>
  `linear-gradient(140deg, ${startColor}, ${endColor})`;

/** Values for the `backgroundImage` style. */
export const lightGradients = {
  peach: createGradient('#FFE3D6', '#FFC9B5'),
  butter: createGradient('#FFF1C9', '#FFE09A'),
  leaf: createGradient('#E1F3DC', '#C4E6BC'),
  sky: createGradient('#E2ECFB', '#C9DBF6'),
  berry: createGradient('#FBE3EC', '#F6C8D9'),
};

export type Gradients = typeof lightGradients;
export type GradientName = keyof Gradients;

export const darkGradients: Gradients = {
  peach: createGradient('#3D2A23', '#52332A'),
  butter: createGradient('#3A3220', '#4D4024'),
  leaf: createGradient('#233222', '#2B422A'),
  sky: createGradient('#222C3B', '#293950'),
  berry: createGradient('#39252D', '#4C2C39'),
};

const gradientNames = Object.keys(lightGradients) as GradientName[];

/** Returns the same gradient for a record on every screen and device. */
export function selectGradientName(recordId: string): GradientName {
  const hash = [...recordId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return gradientNames[hash % gradientNames.length] ?? 'peach';
}
