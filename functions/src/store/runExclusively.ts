/** For each key that is in use, a promise that resolves when its last queued task has settled. */
const queueTails = new Map<string, Promise<unknown>>();

/** Runs the tasks of one `key` one at a time within this process, in the order of their arrival. */
export async function runExclusively<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = Promise.resolve(queueTails.get(key)).then(task);
  const tail = Promise.allSettled([result]);
  queueTails.set(key, tail);
  await tail;
  if (queueTails.get(key) === tail) queueTails.delete(key);
  return result;
}
