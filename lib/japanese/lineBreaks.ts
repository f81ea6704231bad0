const NEVER_STARTS_A_LINE = /^[、。，．・：；？！…ー々」』）】〕》〉ぁぃぅぇぉっゃゅょァィゥェォッャュョ,.;:?!)\s]/;
const NEVER_ENDS_A_LINE = /[「『（【〔《〈(〜]$/;

/** Gathers pieces of text into the groups between which a line may break. */
export function groupUnbreakable<T>(pieces: T[], textOf: (piece: T) => string): T[][] {
  const groups: T[][] = [];
  pieces.forEach((piece, nth) => {
    const sticks =
      nth > 0 && (NEVER_STARTS_A_LINE.test(textOf(piece)) || NEVER_ENDS_A_LINE.test(textOf(pieces[nth - 1])));
    if (sticks) groups[groups.length - 1].push(piece);
    else groups.push([piece]);
  });
  return groups;
}
