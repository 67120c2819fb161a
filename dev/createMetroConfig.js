const { getDefaultConfig } = require("expo/metro-config")
const releaseConfig = require("../metro.config")

/** Returns the config of a development entry point, which watches the repository and compiles it as a release does. */
module.exports = function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot)
	config.watchFolders = [releaseConfig.projectRoot]
	config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions
	return config
}
