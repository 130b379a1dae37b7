const fs = require('node:fs');

const { getProjectPath } = require('./projectCopy');

module.exports = function deleteProjectCopy() {
  fs.rmSync(getProjectPath('.'), { recursive: true, force: true });
};
