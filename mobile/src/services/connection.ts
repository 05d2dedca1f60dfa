// Whether the phone can reach the network.
import { network } from '../device/network';
import type { Connection } from '../device/network.types';
import { observable } from './observable';

export const connection = observable<Connection>({ online: true, cellular: false });

export async function followConnection(): Promise<void> {
  const keep = (next: Connection) => {
    const { online, cellular } = connection.get();
    if (next.online !== online || next.cellular !== cellular) connection.set(next);
  };
  network.subscribe(keep);
  keep(await network.current());
}

/** Calls back each time that the phone comes back online. */
export function onReconnect(listener: () => void): () => void {
  let wasOnline = connection.get().online;
  return connection.subscribe(({ online }) => {
    if (online && !wasOnline) listener();
    wasOnline = online;
  });
}
