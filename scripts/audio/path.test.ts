import { parseCandidates, withSoundChanges } from './candidates';
import { cheapestPath, type ConnectionCost } from './path';
import { authoredCandidates, pronunciationSchema } from './pronunciations';
import { dictionarySources, toEntries, withNumbersInKana } from './sentenceDictionary';
import { toUtterance } from './utterance';

type Row = [surface: string, sound: string, cost?: number, grammar?: string, id?: number];

const NUMERAL = '名詞,数,*';
const COUNTER = '名詞,接尾,助数詞';

function pathOf(ruby: string, rows: Row[], lines: string[] = [], connection: ConnectionCost = () => 0) {
  const utterance = toUtterance(ruby);
  const output = rows.map(([surface, sound, cost = 100, grammar = '名詞,一般,*', id = 1]) => {
    const offset = Buffer.from(utterance.text).indexOf(surface);
    return [surface, offset, id, id, cost, `${grammar},*,*,*,${surface},${sound},${sound},1/2,C3`].join('\t');
  });
  const candidates = [
    ...parseCandidates(utterance.text, [...output, 'EOS'].join('\n')),
    ...authoredCandidates(
      utterance,
      lines.map((line) => pronunciationSchema.parse(line)),
    ),
  ];
  return cheapestPath(utterance, withSoundChanges(candidates), connection);
}

function wordsOf(...args: Parameters<typeof pathOf>) {
  const path = pathOf(...args);
  if ('unspelt' in path) throw new Error(path.unspelt);
  return path.words;
}

const soundsOf = (...args: Parameters<typeof pathOf>) => wordsOf(...args).map(({ sound }) => sound);

describe('the path', () => {
  test('takes the reading of the furigana over a cheaper one', () => {
    const rows: Row[] = [
      ['方', 'ホー', 1],
      ['方', 'カタ', 900],
      ['は', 'ワ'],
    ];
    expect(soundsOf('方[かた]は', rows)).toEqual(['カタ', 'ワ']);
    expect(soundsOf('方[ほう]は', rows)).toEqual(['ホー', 'ワ']);
  });

  test('counts the cost of words and of their connections', () => {
    const rows: Row[] = [
      ['水位', 'スイイ', 500],
      ['水', 'スイ', 100, undefined, 2],
      ['位', 'イ'],
    ];
    expect(soundsOf('水位[すいい]', rows)).toEqual(['スイ', 'イ']);
    expect(soundsOf('水位[すいい]', rows, [], (rightId) => (rightId === 2 ? 400 : 0))).toEqual(['スイイ']);
  });

  test('never reads は in furigana as わ', () => {
    expect(pathOf('羽[は]', [['羽', 'ワ']])).toEqual({ unspelt: '羽[ハ]' });
  });

  test('makes the sound changes of numerals and counters', () => {
    const rows: Row[] = [
      ['八', 'ハチ', 1, NUMERAL],
      ['百', 'ヒャク', 1, NUMERAL],
      ['本', 'ホン', 1, COUNTER],
    ];
    const words = wordsOf('八百本[はっぴゃっぽん]', rows);
    expect(words.map(({ sound }) => sound)).toEqual(['ハッ', 'ピャッ', 'ポン']);
    expect(withNumbersInKana(words).map(({ surface }) => surface)).toEqual(['ハチ', 'ヒャク', 'ホン']);
  });

  test('names a word that the dictionary lacks, which one authored line supplies', () => {
    const rows: Row[] = [
      ['鈴', 'スズ'],
      ['鳴', 'メー'],
      ['川', 'カワ'],
      ['の', 'ノ'],
    ];
    expect(pathOf('鈴鳴川[すずなりがわ]の', rows)).toEqual({ unspelt: '鈴鳴川[スズナリガワ]' });
    const [river] = wordsOf('鈴鳴川[すずなりがわ]の', rows, ['鈴鳴川[すずなりがわ] 4 place']);
    expect(river).toMatchObject({ sound: 'スズナリガワ', accent: '4/6' });
  });

  test('keeps an authored word out of a longer one', () => {
    expect(
      soundsOf(
        '十日[とおか]',
        [
          ['十日', 'トーカ', 900],
          ['日', 'カ'],
        ],
        ['十[とお] 1'],
      ),
    ).toEqual(['トーカ']);
  });
});

test.each(['川 1', '川[かわ]', '川[かわ] 3', '川[かわ] 2 river'])('the pronunciation line "%s" is refused', (line) => {
  expect(pronunciationSchema.safeParse(line).success).toBe(false);
});

describe('the sentence dictionary', () => {
  const rows: Row[] = [
    ['「', '「'],
    ['雪', 'ユキ'],
    ['」', '」'],
    ['と', 'ト', 1, '助詞,格助詞,引用'],
  ];

  test('runs into a quotation as a new phrase, and out of it into a particle', () => {
    const entries = toEntries(wordsOf('「雪[ゆき]」と', rows));
    expect(entries.map(({ surface }) => surface)).toEqual(['雪', 'と']);
    expect(entries[0].feature).toMatch(/,C3,0$/);
  });

  test('connects each word to the next alone', () => {
    const matrix = dictionarySources(toEntries(wordsOf('「雪[ゆき]」と', rows)))['matrix.def'];
    expect(matrix.split('\n').filter((line) => line.endsWith(' 0'))).toEqual(['0 1 0', '1 2 0', '2 0 0']);
  });
});
