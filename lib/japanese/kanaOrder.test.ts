import { inKanaOrder } from './kanaOrder';

it.each([
  ['voicing only breaks ties', 'かき かぎ がく かさ はん ばん パン はんたい'],
  ['small kana file as large ones', 'きつい きって きつね きやく きゅう きよい'],
  ['ー files as its vowel', 'かあさん カード かい こうえん コーヒー こおり ニュース にゆき'],
  ['marks are ignored', 'あい 〜うちに え'],
])('%s', (_rule, order) => {
  const words = order.split(' ');
  expect(inKanaOrder(words.toReversed(), (word) => word)).toEqual(words);
});
