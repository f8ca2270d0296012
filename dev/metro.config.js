const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = ['../src', '../widgets'].map((directory) => path.resolve(__dirname, directory));

module.exports = config;
