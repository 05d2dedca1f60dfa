// Lets a test forget some modules, as a killed app does. Jest's own reset would also reload React Native, which is slow.
const { default: Runtime } = require('jest-runtime');

module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    environment.global.forgetModules = pattern => {
      for (const file of this._moduleRegistry.keys()) {
        if (pattern.test(file.replaceAll('\\', '/'))) this._moduleRegistry.delete(file);
      }
    };
  }
};
