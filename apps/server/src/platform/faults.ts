/** What a log may hold of an error. Its message is left out, since it can quote a patient's data. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return {};
  const at = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { name: error.name, code: 'code' in error ? error.code : undefined, at };
}
