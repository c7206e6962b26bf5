const LAST_LATIN_CODE_POINT = 0x24f;
const LATIN_WIDTH_EM = 0.62;
const FULL_WIDTH_EM = 1.05;

/** Estimates the width of `text` in points, for layout choices that are made before rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += character.charCodeAt(0) <= LAST_LATIN_CODE_POINT ? LATIN_WIDTH_EM : FULL_WIDTH_EM;
  }
  return widthEm * fontSize;
}
