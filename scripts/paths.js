// CommonJS, because Jest cannot load a module that uses import.meta.
const path = require('node:path');

exports.resolveProjectPath = function resolveProjectPath(...segments) {
  return path.join(__dirname, '..', ...segments);
};
