import { toKatakana } from 'wanakana';

const ROWS: Record<string, string> = {
  ア: 'アカサタナハマヤラワガザダバパャァ',
  イ: 'イキシチニヒミリギジヂビピィ',
  ウ: 'ウクスツヌフムユルグズヅブプュゥヴ',
  エ: 'エケセテネヘメレゲゼデベペェ',
  オ: 'オコソトノホモヨロヲゴゾドボポョォ',
};
/** The kana that lengthen each vowel. */
const LENGTHENERS: Record<string, string> = {
  ア: 'アァー',
  イ: 'イィー',
  ウ: 'ウゥー',
  エ: 'エイェー',
  オ: 'オウォー',
};
const HOMOPHONES: Record<string, string> = { ヲ: 'オ', ヂ: 'ジ', ヅ: 'ズ' };

export const katakana = (kana: string): string => toKatakana(kana, { passRomaji: true });

export const isKana = (text: string): boolean => /^[ぁ-ゖァ-ヺー]+$/.test(text);

/** Drops punctuation, spaces and the dictionary's marks for devoicing and phrase breaks. */
export const soundsOf = (text: string): string => text.replace(/[\p{P}\p{S}\s]/gu, '');

export const countMorae = (kana: string): number => soundsOf(kana).replace(/[ャュョァィゥェォ]/g, '').length;

function vowelBefore(kana: string, index: number): string | undefined {
  const last = kana.slice(0, index).replace(/ー+$/, '').at(-1) ?? ' ';
  return Object.keys(ROWS).find((vowel) => ROWS[vowel].includes(last));
}

/** Whether `said` is a way to say the katakana at `index` of `written`. は and へ get no allowance here. */
export function soundsLike(written: string, index: number, said: string): boolean {
  const kana = written[index];
  if (kana === undefined) return false;
  if ((HOMOPHONES[kana] ?? kana) === (HOMOPHONES[said] ?? said)) return true;
  if (said === 'ユ') return written.startsWith('トイウ', index - 1) || written.startsWith('ウイウ', index - 1);
  const long = LENGTHENERS[vowelBefore(written, index) ?? ''] ?? '';
  if (said === 'ー' && kana === 'ウ' && written[index - 1] === 'イ') return soundsLike(written, index - 1, 'ユ');
  return (said === 'ー' || kana === 'ー') && long.includes(kana) && long.includes(said);
}
