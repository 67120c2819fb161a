const resolveReactNative = require("@react-native/jest-preset/jest/resolver")
const resolveWorklets = require("react-native-worklets/jest/resolver")

// Tests arrange data with the Admin SDK, which needs the Node builds of these.
const NODE_PACKAGES = ["jose", "uuid"]

module.exports = (request, options) => {
	const { defaultResolver } = options
	if (NODE_PACKAGES.includes(request))
		return defaultResolver(request, { ...options, conditions: ["node", "require"] })
	return resolveWorklets(request, {
		...options,
		defaultResolver: (path, workletOptions) =>
			resolveReactNative(path, { ...workletOptions, defaultResolver }),
	})
}
