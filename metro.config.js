const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)

// Expo's import transform defines a getter for each export. React Native's default one takes 0.3 MB less bytecode.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: false, inlineRequires: false },
})

module.exports = config
