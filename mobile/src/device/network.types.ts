// Whether the phone has a connection, and of what kind.
import type { Unsubscribe } from './subscription.types';

export interface Connection {
  online: boolean;
  cellular: boolean;
}

export interface Network {
  current(): Promise<Connection>;
  /** Calls back soon with the present state, then on each change. */
  subscribe(listener: (connection: Connection) => void): Unsubscribe;
}
