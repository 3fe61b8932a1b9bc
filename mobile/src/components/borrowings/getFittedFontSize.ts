/** The advance width of a digit in Inter Bold, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.64;

/** The largest font size, up to `maxFontSize`, at which an amount fits in `width`. */
export function getFittedFontSize(
  text: string,
  width: number,
  maxFontSize: number,
): number {
  const fontSize = Math.floor(width / (text.length * DIGIT_WIDTH_EM));
  return Math.min(maxFontSize, fontSize);
}
