// Faults that a person can act on. The API sends them as they are, and the command line prints only the message.
import * as v from 'valibot';

export class GuideError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The dotted path of the input at fault. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export const badInput = (message: string, field?: string) => new GuideError(400, 'invalid', message, field);
export const notFound = (what: string) => new GuideError(404, 'not_found', `No such ${what}`);

/** Valibot's own messages quote the input, which may be a password, a position or a megabyte long. */
function wordingOf(issue: v.BaseIssue<unknown>): string {
  if (issue.kind === 'schema' && issue.input === undefined) return 'is required';
  if (issue.type === 'min_value') return `must be at least ${issue.requirement}`;
  if (issue.type === 'max_value') return `must be at most ${issue.requirement}`;
  if (issue.type === 'min_length') return `must have a length of at least ${issue.requirement}`;
  if (issue.type === 'max_length') return `must have a length of at most ${issue.requirement}`;
  return issue.kind === 'schema' ? `must be ${issue.expected}` : `is not valid (${issue.type.replaceAll('_', ' ')})`;
}

/** Parses the input, or throws a 400 that names the first field at fault. `subject` says whose field it is. */
export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown, subject = '') {
  const result = v.safeParse(schema, input, { abortEarly: true, message: wordingOf });
  if (result.success) return result.output as v.InferOutput<Schema>;
  const field = v.getDotPath(result.issues[0]) ?? undefined;
  throw badInput(`${subject && `${subject}: `}${field ?? 'The input'} ${result.issues[0].message}`, field);
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The `code` that Node, SQLite and PostgreSQL put on their errors. */
export const codeOf = (error: unknown) => String((error as { code?: unknown } | null)?.code ?? '');
