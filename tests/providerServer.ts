import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { CANNED } from './standInTutor';

const { tokensUsed, ...marking } = CANNED;
export const MARKING_TEXT = JSON.stringify(marking);

const chatCompletion = (content: string | null, finish_reason = 'stop', refusal: string | null = null) => ({
  object: 'chat.completion',
  choices: [{ index: 0, message: { role: 'assistant', content, refusal }, finish_reason }],
  usage: { prompt_tokens: tokensUsed - 40, completion_tokens: 40, total_tokens: tokensUsed },
});

/** A 200 from each provider, in the shape that its SDK declares. */
export const REPLIES = {
  anthropic: (text: string, stop_reason = 'end_turn') => ({
    type: 'message',
    role: 'assistant',
    content: [
      { type: 'thinking', thinking: 'The {particle} is wrong.', signature: 'c2ln' },
      { type: 'text', text },
    ],
    stop_reason,
    usage: { input_tokens: tokensUsed - 40, output_tokens: 40 },
  }),
  openai: chatCompletion,
  gemini: (text: string, finishReason = 'STOP') => ({
    candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason }],
    usageMetadata: { promptTokenCount: tokensUsed - 40, totalTokenCount: tokensUsed },
  }),
  compatible: chatCompletion,
};

export const answer = (status: number, body: unknown) => (response: ServerResponse) => {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
};

/** A loopback provider. It notes each call and answers with `respond`, which a test may replace. */
export async function startProvider(respond: (response: ServerResponse) => void) {
  const server = createServer(async (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-headers', request.headers['access-control-request-headers'] ?? '');
    if (request.method === 'OPTIONS') return response.end();
    const call = { url: request.url, headers: request.headers, body: await json(request).catch(() => null) };
    provider.calls.push(call);
    provider.respond(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const provider = {
    baseUrl: `http://127.0.0.1:${(server.address() as { port: number }).port}/v1`,
    calls: [] as { url?: string; headers: object; body: any }[],
    respond,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  return provider;
}
