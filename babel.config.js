/**
 * Expo leaves an `import()` with a `webpackIgnore` comment untransformed, and Hermes cannot compile
 * it. zip.js has one such call, which loads custom codecs. Cedar registers none, so it never runs.
 */
function rejectIgnoredImports({ template }) {
  const buildRejection = template.expression(
    'Promise.reject(new Error("import() is unsupported"))',
  );
  return {
    visitor: {
      Import({ parentPath: callPath }) {
        const comments = callPath.node.arguments[0].leadingComments ?? [];
        if (comments.some(({ value }) => value.includes('webpackIgnore'))) {
          callPath.replaceWith(buildRejection());
        }
      },
    },
  };
}

module.exports = { presets: ['babel-preset-expo'], plugins: [rejectIgnoredImports] };
