// Lets requests that arrive together share one read. The read starts after all of them arrived, so none gets a stale answer.

export function oncePerTurn<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let next: Promise<Result> | null = null;
  const begin = () => {
    next = null;
    return read();
  };
  return () => (next ??= new Promise(resolve => setImmediate(resolve)).then(begin));
}
