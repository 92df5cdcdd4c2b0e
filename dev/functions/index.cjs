// CommonJS, because the emulator finds functions by export name and these are built at run time.
const { closeRuntimeConnections } = require('./closeRuntimeConnections.js');
const { createDevFunctions } = require('./createDevFunctions.js');

closeRuntimeConnections();
module.exports = createDevFunctions();
