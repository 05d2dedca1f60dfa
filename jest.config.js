// Each workspace describes its own Jest projects.
module.exports = {
  projects: ['core', 'backend', 'mobile'].flatMap(workspace => require(`./${workspace}/jest.projects.cjs`)),
  testTimeout: 30_000,
};
