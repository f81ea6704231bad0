/** Kana, kanji, radicals, strokes, full-width forms and the marks used among them. */
const JAPANESE_RUN = /([\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{2ffff}○→※]+)/u;

export const isJapanese = (text: string): boolean => JAPANESE_RUN.test(text);

/** Cuts text where it changes between Japanese and any other script. */
export const splitByScript = (text: string): string[] => text.split(JAPANESE_RUN).filter(Boolean);
