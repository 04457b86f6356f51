const babelJest = require("babel-jest");

const compiled = new Map();

/**
 * babel-jest, compiling a file once for both phones. Jest keeps a cache for each, but outside a
 * release build Babel's output differs only where it writes in `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: "metro", bundler: "jest", platform },
  });
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, file, options) => {
      if (source.includes("EXPO_OS")) return babel.process(source, file, options);
      if (compiled.get(file)?.source !== source) {
        compiled.set(file, { source, output: babel.process(source, file, options) });
      }
      return { ...compiled.get(file).output };
    },
  };
};
