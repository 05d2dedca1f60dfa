// `npm start` is `guide serve`.
process.argv.splice(2, 0, 'serve');
await import('./guide.mjs');
