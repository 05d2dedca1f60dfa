// What the contract suite needs from whatever surrounds the device: the fake phone, or a real browser.

export interface World {
  /** Serves /hello ("hello"), /echo (its request's body), /slow (never finishes) and /cut (hangs up halfway). */
  serverUrl: string;
  moveTo(place: { lat: number; lng: number; acc: number }): Promise<void>;
  face(magneticDegrees: number): Promise<void>;
  setOnline(online: boolean): Promise<void>;
  willPick(files: { name: string; text: string }[]): Promise<void>;
  openedUrls(): Promise<string[]>;
  lastShare(): Promise<{ text?: string; files: { name: string; text: string }[] }>;
  clipboard(): Promise<string>;
}

/** `run` gives plain data, so that it can run in a browser and be compared outside it. */
export interface Clause {
  name: string;
  run(world: World): Promise<unknown>;
  gives: unknown;
}

export const failureOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'no failure',
    error => error.name,
  );

export async function until(condition: () => unknown) {
  for (let tries = 0; !condition(); tries++) {
    if (tries > 500) throw new Error(`Still not true: ${condition}`);
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}
