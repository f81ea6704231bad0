const KATAKANA_TO_HIRAGANA = 0x60;

/** The form in which Japanese is indexed and searched: one width and case, hiragana, and no spaces or middle dots. */
export function foldJapanese(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶヽヾ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[\s・\u200b-\u200d\u2060\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g, '');
}
