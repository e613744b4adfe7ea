/** A Jest transform that turns a bundled file into its path, for the `expo-asset` fake to read. */
module.exports = { process: (_bytes, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
