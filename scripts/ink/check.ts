import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildReferences } from '../strokes/references';
import { generateCases } from './cases';
import { timedCheck } from './checker';
import { caseSchema, drawingSchema, messageOf, parseLines } from './lines';
import { formatScore, score } from './score';

const USAGE = 'Usage: npm run -s ink:check -- FILE | --score [FILE]';

/** npm runs scripts from the project root, and leaves the caller's directory in INIT_CWD. */
function readText(file: string): string {
  return readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
}

/** Prints one line for each drawing. One that cannot be checked gets a `refusal`, and the rest go on. */
function checkFile(file: string): void {
  const drawings = parseLines(readText(file), drawingSchema);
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
  const cases = parseLines(readText(file), caseSchema).map((item) => {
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
