// Each workspace describes its own Jest projects.
module.exports = {
  projects: ['core', 'backend', 'mobile'].flatMap(workspace => require(`./${workspace}/jest.projects.cjs`)),
  // A phone test that starts on a cold cache compiles the whole app first.
  testTimeout: 180_000,
};
