import { foldJapanese } from './fold';

const SMALL = 'ぁぃぅぇぉっゃゅょゎ';
const LARGE = 'あいうえおつやゆよわ';
const BY_VOWEL = [
  'あかさたなはまやらわ',
  'いきしちにひみり',
  'うくすつぬふむゆる',
  'えけせてねへめれ',
  'おこそとのほもよろを',
];

/** A reading as a dictionary files it: large unvoiced hiragana, with ー spelt as the vowel that it lengthens. */
export function filingKana(reading: string): string {
  return foldJapanese(reading)
    .normalize('NFD')
    .replace(/[^ぁ-んー]/g, '')
    .replace(/./g, (kana) => LARGE[SMALL.indexOf(kana)] ?? kana)
    .replace(/(.)ー/g, (_, kana: string) => kana + (BY_VOWEL.find((column) => column.includes(kana))?.[0] ?? kana));
}

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Sorts in gojūon order. Readings that file alike go unvoiced first: はん, ばん, ぱん. */
export function inKanaOrder<T>(items: T[], readingOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, filed: filingKana(readingOf(item)), spelt: foldJapanese(readingOf(item)) }))
    .sort((a, b) => compare(a.filed, b.filed) || compare(a.spelt, b.spelt))
    .map(({ item }) => item);
}
