// Metro uses this preset without being told. Jest's per-platform presets have to be.
module.exports = { presets: ["babel-preset-expo"] };
