const path = require('node:path');

/** A Babel plugin. Jest lacks Metro's `require.context`, so each call becomes expo-router's equivalent for tests. */
module.exports = function createRequireContextPlugin({ template, types }) {
  const buildCall = template.expression("require('expo-router/testing-library').getMockContext(DIRECTORY)");
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
        call.replaceWith(buildCall({ DIRECTORY: types.stringLiteral(directory) }));
      },
    },
  };
};
