import type { Connection } from '../types';
import { PROVIDERS } from './providers';

/** With the address, it stays inside the 2,048 bytes that the secure store is sure to take. */
const LONGEST_KEY = 1000;
const LONGEST_NAME = 300;

const PRINTABLE_ASCII = /^[!-~]*$/;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const KEY_LIKE = /^(sk-|AIza)/;

/** The form as typed. */
export interface SetupForm extends Connection {
  key: string;
}

export type Problems = Partial<Record<'baseUrl' | 'model' | 'key', string>>;

/** Whether a key sent there is hidden from the network. */
export const isPrivateRoute = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));

/** Undoes what pasting, smart punctuation and a Japanese keyboard do to ASCII. */
const asAscii = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060"'`“”‘’「」<>]/g, '')
    .replace(/[ー‐–−]/g, '-')
    .replaceAll('。', '.')
    .replaceAll('・', '/')
    .trim();

const withoutSpaces = (text: string): string => text.replace(/\s/g, '');

const cleanKey = (typed: string): string =>
  withoutSpaces(asAscii(typed).replace(/^((export\s+)?\w*API_KEY\s*=|[\w-]+:\s)?\s*(Bearer\s)?/i, ''));

function parseUrl(typed: string): URL | null {
  try {
    if (typed.includes('://')) return new URL(typed);
    const url = new URL(`https://${typed}`);
    return LOOPBACK.test(url.hostname) ? new URL(`http://${typed}`) : url;
  } catch {
    return null;
  }
}

function readBaseUrl(typed: string): { baseUrl: string; problem?: string } {
  const address = withoutSpaces(asAscii(typed));
  const url = address.length <= LONGEST_NAME && !KEY_LIKE.test(address) ? parseUrl(address) : null;
  const refuse = (problem: string): ReturnType<typeof readBaseUrl> => ({ baseUrl: '', problem });
  if (!url) return refuse('Enter the address of the API, such as https://openrouter.ai/api/v1');
  if (!isPrivateRoute(url)) return refuse('Use an https:// address. Plain http would expose your key.');
  if (url.username || url.password || url.search) return refuse('Leave out any password, and anything from “?” on.');
  return { baseUrl: url.origin + url.pathname.replace(/(\/+chat\/completions)?\/*$/i, '') };
}

function modelProblem(model: string, key: string): string | undefined {
  if (!model) return 'Enter the name of a model.';
  // A model name is stored in the database and can be part of a URL, where a key must never be.
  if (KEY_LIKE.test(model) || model === key) return 'That looks like a key. Enter the name of a model here.';
  if (model.length > LONGEST_NAME) return `Too long: the limit is ${LONGEST_NAME} characters.`;
  return PRINTABLE_ASCII.test(model) ? undefined : 'Use the model’s API name: Latin letters and digits, no spaces.';
}

function keyProblem(key: string, isKept: boolean): string | undefined {
  if (!key) return isKept ? undefined : 'Paste your key for this provider.';
  if (/\.{3}|\*{3}/.test(key)) return 'That is a shortened key, as shown in a list. Paste the whole key.';
  if (key.length > LONGEST_KEY) return `Too long for a key: the limit is ${LONGEST_KEY} characters.`;
  return PRINTABLE_ASCII.test(key) ? undefined : 'A key has only Latin letters, digits and signs. Paste it again.';
}

/** Cleans the form. Its key may be left empty only to keep the one that is saved for the same `keyedUrl`. */
export function readSetupForm(form: SetupForm, keyedUrl: string | null): { setup: SetupForm } | { problems: Problems } {
  const { provider } = form;
  const { baseUrl, problem } = readBaseUrl(PROVIDERS[provider].baseUrl || form.baseUrl);
  const model = asAscii(form.model) || PROVIDERS[provider].model;
  const key = cleanKey(form.key);
  const problems = { baseUrl: problem, model: modelProblem(model, key), key: keyProblem(key, baseUrl === keyedUrl) };
  return Object.values(problems).some(Boolean) ? { problems } : { setup: { provider, baseUrl, model, key } };
}
