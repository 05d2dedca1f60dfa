// Takes the app's place in a browser build, so that e2e/device.spec.ts can run the contract on the web twins.
import { useEffect, useState } from 'react';
import { database } from '../../src/device/database';
import { files } from '../../src/device/files';
import { network } from '../../src/device/network';
import { abilityClauses } from './abilityClauses';
import { storageClauses } from './storageClauses';

Object.assign(window, { clauses: [...storageClauses, ...abilityClauses], device: { database, files, network } });

export function App() {
  const [ready, setReady] = useState(false);
  useEffect(() => void files.ready().then(() => setReady(true)), []);
  return ready && <h1>Ready</h1>;
}
