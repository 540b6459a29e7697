const { minify } = require('@swc/core');

/** A Metro minifier. Terser, the default, takes a quarter of the preview's build time. */
module.exports = ({ code }) => minify(code, { compress: true, mangle: true, module: false });
