// CommonJS, because the emulator finds functions by export name and these are built at run time.
module.exports = require('./createDevFunctions.js').createDevFunctions();
