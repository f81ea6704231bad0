import { loadAnalyser } from '../content/morphemes';
import { expectedSounds, misreading, spokenIn } from './comparison';
import { authoredCandidates, pronunciationSchema } from './pronunciations';
import { toUtterance } from './utterance';

const analyser = loadAnalyser();

async function faultIn(ruby: string, spoken: string, lines: string[] = []) {
  const utterance = toUtterance(ruby);
  const authored = authoredCandidates(
    utterance,
    lines.map((line) => pronunciationSchema.parse(line)),
  );
  return misreading(expectedSounds(utterance, (await analyser).tokenize(utterance.text), authored), spoken);
}

test.each([
  ['私[わたし]は東京[とうきょう]へ本[ほん]を送[おく]る。', 'ワタシワトーキョーエホンオオクル'],
  ['先生[せんせい]、こんにちは。', 'センセーコンニチワ'],
  ['「母[はは]は、はしごを続[つづ]けて」', 'ハハワハシゴヲツズケテ'],
  ['そういう話[はなし]だという。', 'ソーユウハナシダトユー'],
])('accepts %s said as %s', async (ruby, spoken) => {
  expect(await faultIn(ruby, spoken)).toBeNull();
});

test.each([
  ['a particle は said ha', '私[わたし]は行[い]く', 'ワタシハイク'],
  ['a particle へ said he', '町[まち]へ行[い]く', 'マチヘイク'],
  ['は said wa in a kana word', 'はっきり言[い]う', 'ワッキリイウ'],
  ['は said wa in furigana', '母[はは]', 'ハワ'],
  ['へ said e in a word', '部屋[へや]', 'エヤ'],
  ['another reading', '方[かた]', 'ホー'],
  ['a long vowel said short', '高校[こうこう]', 'コーコ'],
  ['a short vowel said long', 'おばさん', 'オバーサン'],
  ['two vowels said as one', '会[あ]う', 'アー'],
  ['a missing sound change', '一本[いっぽん]', 'イチホン'],
  ['an added sound', '川[かわ]', 'カワラ'],
])('refuses %s', async (_, ruby, spoken) => {
  expect(await faultIn(ruby, spoken)).toMatch(/^the voice says/);
});

test('an authored word overrules the checking analyser', async () => {
  const ruby = 'ピーマンは種[たね]を除[のぞ]く';
  expect(await faultIn(ruby, 'ピーマンワタネヲノゾク')).not.toBeNull();
  expect(await faultIn(ruby, 'ピーマンワタネヲノゾク', ['ピーマンは 1 ピーマンわ'])).toBeNull();
});

test('reads the sounds in a trace, without devoicing marks or pauses', () => {
  const trace = [
    '[Text analysis result]',
    '一人,名詞,副詞可能,*,*,*,*,一人,ヒトリ,ヒ’トリ,2/3,*,-1',
    'は,助詞,係助詞,*,*,*,*,は,ハ,ワ,0/1,名詞%F1,1',
    '。,記号,句点,*,*,*,*,。,、,、,0/0,*,0',
    '',
    '[Output label]',
  ].join('\n');
  expect(spokenIn(trace)).toBe('ヒトリワ');
});
