const { dirname } = require('node:path');
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

// Jest loads CommonJS. Babel's Expo preset targets Hermes and has no `import.meta.url`.
module.exports = {
  process(source, filename) {
    return transformSync(source, {
      sourcefile: filename,
      sourcemap: true,
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: {
        'import.meta.url': JSON.stringify(pathToFileURL(filename)),
        'import.meta.dirname': JSON.stringify(dirname(filename)),
      },
    });
  },
};
