import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { buildReferences } from '../strokes/references';
import { generateCases } from './cases';
import { timedCheck } from './checker';
import { formatScore, score } from './score';

const USAGE = 'Usage: npm run -s ink:check -- FILE | --score [FILE]';

const drawingSchema = z.object({ char: z.string(), strokes: z.array(z.array(z.tuple([z.number(), z.number()]))) });
const caseSchema = drawingSchema.extend({
  id: z.string(),
  source: z.string(),
  expect: z.object({ pass: z.boolean(), type: z.string().optional(), strokes: z.array(z.number()).optional() }),
});

function messageOf(error: unknown): string {
  if (error instanceof z.ZodError) return `${error.issues[0].message} at "${error.issues[0].path.join('.')}"`;
  return error instanceof Error ? error.message : String(error);
}

/** Each line that is not blank, or an error that gives its number. */
function readLines<T>(file: string, schema: z.ZodType<T>): (T | Error)[] {
  // npm runs scripts from the project root, and leaves the caller's directory in INIT_CWD.
  const lines = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8').split('\n');
  return lines.flatMap((line, index): (T | Error)[] => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    } catch (error) {
      return [new Error(`Line ${index + 1}: ${messageOf(error)}`)];
    }
  });
}

/** Prints one line for each drawing. One that cannot be checked gets a `refusal`, and the rest go on. */
function checkFile(file: string): void {
  const drawings = readLines(file, drawingSchema);
  const references = buildReferences(drawings.flatMap((drawing) => (drawing instanceof Error ? [] : [drawing.char])));
  for (const drawing of drawings) {
    try {
      if (drawing instanceof Error) throw drawing;
      const { pass, errors, refusal, ms } = timedCheck(references, drawing.char, drawing.strokes);
      const brief = errors.map(({ type, stroke, part, message }) => ({ type, stroke, part, message }));
      console.log(JSON.stringify({ pass, errors: brief, ms: Number(ms.toFixed(4)), refusal: refusal?.message }));
    } catch (error) {
      console.log(JSON.stringify({ pass: false, errors: [], ms: 0, refusal: messageOf(error) }));
      process.exitCode = 1;
    }
  }
}

function scoreFile(file: string): void {
  const cases = readLines(file, caseSchema).map((item) => {
    if (item instanceof Error) throw item;
    return item;
  });
  if (cases.length === 0) throw new Error(`${file} holds no drawings.`);
  console.log(formatScore(score(cases, buildReferences(cases.map(({ char }) => char)))));
}

function scoreGenerated(): void {
  const references = buildReferences();
  console.log(formatScore(score(generateCases([...references.values()], references), references)));
}

try {
  const { values, positionals } = parseArgs({ options: { score: { type: 'boolean' } }, allowPositionals: true });
  const [file] = positionals;
  if (positionals.length > 1 || (!file && !values.score)) throw new Error(USAGE);
  if (!file) scoreGenerated();
  else if (values.score) scoreFile(file);
  else checkFile(file);
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
