import { readSetupForm } from './setupForm';

const CLEAN = { provider: 'compatible', baseUrl: 'https://tutor.example/api/v1', model: 'lab/m-1', key: 'sk-a_B-9' };
const read = (changes, keyedUrl = null) => readSetupForm({ ...CLEAN, ...changes }, keyedUrl);

test.each([
  ['key', ' sk-a_B-9\r\n'],
  ['key', 'sk-a_\n B-9'],
  ['key', '\ufeffsk-a_B-9\u200b'],
  ['key', '　ｓｋ－ａ＿Ｂー９'],
  ['key', 'Bearer sk-a_B-9'],
  ['key', '"Authorization: bearer　sk-a_B-9"'],
  ['key', 'x-api-key: sk-a_B-9'],
  ['key', 'export OPENAI_API_KEY=“sk-a_B-9”'],
  ['baseUrl', ' https://tutor.example/api/v1//\n'],
  ['baseUrl', 'https://tutor.example/api/v1/chat/completions'],
  ['baseUrl', 'HTTPS://Tutor.Example:443/api/v1/chat/completions/#top'],
  ['baseUrl', 'tutor.example/api/v1'],
  ['baseUrl', 'ｈｔｔｐｓ：・・ｔｕｔｏｒ。ｅｘａｍｐｌｅ／ａｐｉ／ｖ１'],
  ['model', ' ｌａｂ/m-１\n'],
])('%s typed as %j is the same as clean input', (field, typed) => {
  expect(read({ [field]: typed })).toEqual({ setup: CLEAN });
});

test.each([
  ['localhost:11434/v1', 'http://localhost:11434/v1'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080/v1', 'http://[::1]:8080/v1'],
])('loopback %s may use plain HTTP', (typed, baseUrl) => {
  expect(read({ baseUrl: typed })).toEqual({ setup: { ...CLEAN, baseUrl } });
});

test.each([
  ['baseUrl', '', 'Enter the address'],
  ['baseUrl', 'sk-a_B-9', 'Enter the address'],
  ['baseUrl', 'http://tutor.example/v1', 'https://'],
  ['baseUrl', 'http://localhost.tutor.example/v1', 'https://'],
  ['baseUrl', 'http://127.0.0.1.tutor.example/v1', 'https://'],
  ['baseUrl', 'ftp://localhost/v1', 'https://'],
  ['baseUrl', 'https://me:secret@tutor.example/v1', 'password'],
  ['baseUrl', 'https://tutor.example/v1?key=secret', '“?”'],
  ['model', ' ', 'Enter the name'],
  ['model', 'AIzaSomething', 'looks like a key'],
  ['model', 'Big Model', 'API name'],
  ['key', ' \n', 'Paste your key'],
  ['key', 'sk-…9', 'shortened'],
  ['key', 'かぎ', 'Latin'],
  ['key', 'k'.repeat(1001), 'Too long'],
])('a bad %s is refused with its cause (%#)', (field, typed, cause) => {
  expect(read({ [field]: typed })).toEqual({ problems: { [field]: expect.stringContaining(cause) } });
});

test('a named provider has its own address, and its default model if none is typed', () => {
  expect(read({ provider: 'openai', model: '' }).setup).toMatchObject({
    baseUrl: 'https://api.openai.com/v1',
    model: 'gpt-5.4-mini',
  });
});

test('the saved key is kept only for the address that it was saved for', () => {
  expect(read({ key: '' }, CLEAN.baseUrl)).toEqual({ setup: { ...CLEAN, key: '' } });
  expect(read({ key: '', provider: 'gemini' }, CLEAN.baseUrl).problems.key).toBe('Paste your key for this provider.');
});
