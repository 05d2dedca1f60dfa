// A developer's window on the code that the app runs: `npm run -s try -- search|track|route ...`.
const COMMANDS = new Map<string, () => Promise<{ run(args: string[]): Promise<void> }>>([
  ['search', () => import('./search')],
  ['track', () => import('./track')],
  ['route', () => import('./route')],
]);

async function main([name, ...args]: string[]) {
  const load = COMMANDS.get(name);
  if (!load) throw new Error(`Usage: npm run -s try -- ${[...COMMANDS.keys()].join('|')} ...`);
  await (await load()).run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
