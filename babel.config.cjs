// Read by Jest's iOS and Android projects. Metro applies the same preset by default.
module.exports = { presets: ['babel-preset-expo'] };
