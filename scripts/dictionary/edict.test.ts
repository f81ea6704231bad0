import { parseEdict, regroup } from './edict';
import { readingsOf } from './snapshot';

const convert = (...lines) =>
  regroup(parseEdict(['？？？ /EDICT/Created: 2021-02-03/', ...lines, ''].join('\n')).lines);

test('tells tags from brackets that belong to a gloss', () => {
  const [entry] = convert('本 [もと] /(n,vs) (1) (uk) (ksb:) origin/(food) source/(2) (plant) root/(P)/');
  expect(entry.senses).toEqual([
    { pos: ['n', 'vs'], notes: ['uk', 'ksb'], glosses: ['origin', '(food) source'] },
    { pos: ['n', 'vs'], notes: [], glosses: ['(plant) root'] },
  ]);
});

test("gathers a word's lines, common form first, and keeps synonyms apart", () => {
  const [cat, synonym] = convert(
    'ネコ /(n) cat/',
    '貓 [ねこ] /(oK) (n) cat/',
    '猫 [ねこ] /(n) cat/(P)/',
    '猫 [ねこま] /(ok) (n) cat/',
    'キャット /(n) cat/',
  );
  expect(cat).toMatchObject({ kanji: ['猫', '貓'], common: ['猫', 'ねこ'], irregular: ['貓', 'ねこま'] });
  expect(readingsOf(cat, '猫')).toEqual(['ねこ', 'ねこま']);
  expect(readingsOf(cat, '貓')).toEqual(['ねこ']);
  expect(synonym.readings).toEqual(['キャット']);
});

test('refuses another kind of file', () => {
  expect(() => parseEdict('<JMdict>')).toThrow('not an EDICT file');
});
