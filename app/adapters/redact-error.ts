const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Keeps an error's type and stack frames. Its message is dropped, because it can quote a name or an address. */
export function redactError(stack = ''): { type: string; stack: string } {
  const type = /^\w*Error\b/.exec(stack)?.[0] ?? 'Error';
  const frames = stack.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  return { type, stack: [type, ...frames].join('\n') };
}
