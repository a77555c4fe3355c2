import useSWRImmutable from 'swr/immutable';
import { usePorts } from '../ports/ports';

/**
 * State that is kept on the device until sign-out, and shared by every component that names it.
 * It is undefined until it has been read.
 */
export function useSaved<Value>(
  name: string,
  initial: Value,
): [Value | undefined, (update: (current: Value) => Value) => Promise<void>] {
  const { storage } = usePorts();
  const key = `saved:${name}`;
  const read = async (): Promise<Value> => JSON.parse((await storage.getItem(key)) ?? 'null') ?? initial;
  const { data, mutate } = useSWRImmutable(key, read);

  async function change(update: (current: Value) => Value): Promise<void> {
    const stored = data === undefined ? await read() : data;
    const next = await mutate((current = stored) => update(current), { revalidate: false });
    await storage.setItem(key, JSON.stringify(next));
  }
  return [data, change];
}
