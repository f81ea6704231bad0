import { drawingSchema, parseLines } from './lines';

const plain = '{"char":"一","strokes":[[[15,55],[95,55]]]}';
const parse = (text) => parseLines(text, drawingSchema);

test.each([
  ['a byte-order mark, CRLF and blank lines', `\ufeff${plain}\r\n\r\n  \r\n`],
  ['points as objects', '{"char":"一","strokes":[[{"x":15,"y":55,"t":0},{"x":95,"y":55,"t":9}]]}'],
  ['points with a time', '{"char":"一","strokes":[[[15,55,0],[95,55,9]]]}'],
  ['a space and a variation selector', plain.replace('一', ' 一\u{e0100}')],
  ['the radical form of the kanji', plain.replace('一', '\u2f00')],
])('%s read as plain input does', (_name, text) => {
  expect(parse(text)).toEqual([JSON.parse(plain)]);
});

test('a bad line keeps its place, and gives its number and cause', () => {
  const lines = parse([plain.replace('15', 'null'), plain.replace('15', 'NaN'), plain].join('\n'));
  expect(lines.map((line) => line.message ?? line.char)).toEqual([
    'Line 1: Expected a point, [x, y] or {x, y}, of finite numbers at "strokes.0.0"',
    expect.stringMatching(/^Line 2: .*JSON/),
    '一',
  ]);
});

test('a UTF-16 file is refused by naming the encoding', () => {
  expect(() => parse(Buffer.from(`\ufeff${plain}`, 'utf16le').toString())).toThrow('not UTF-8');
});
