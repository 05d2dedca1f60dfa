// A developer's window on the code that the app runs: `npm run -s try -- search|track|route ...`.
const COMMANDS = ['search', 'track', 'route'];

async function main([name, ...args]: string[]) {
  if (!COMMANDS.includes(name)) throw new Error(`Usage: npm run -s try -- ${COMMANDS.join('|')} ...`);
  const command: { run(args: string[]): Promise<void> } = await import(`./${name}.ts`);
  await command.run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
