const ES_MODULE_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"firebase/",
	"@firebase",
	"@shopify/flash-list",
	"gifted-charts-core",
	"@iconify-icons",
]

function createNativeProject(platform, testMatch) {
	const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
	return {
		...preset,
		displayName: platform,
		testMatch,
		testEnvironment: "<rootDir>/tests/support/jest/nativeEnvironment.js",
		resolver: "<rootDir>/tests/support/jest/nativeResolver.js",
		transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
		transformIgnorePatterns: [
			`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
			...preset.transformIgnorePatterns.slice(1),
		],
		setupFiles: [
			...preset.setupFiles,
			"react-native-gesture-handler/jestSetup",
			"<rootDir>/tests/support/jest/nativeMocks.js",
		],
		setupFilesAfterEnv: ["<rootDir>/tests/support/jest/nativeLifecycle.ts"],
	}
}

module.exports = {
	// Colliding transactions retry for seconds in the emulator.
	testTimeout: 90_000,
	maxWorkers: Math.min(3, require("node:os").availableParallelism()),
	workerIdleMemoryLimit: "1500MB",
	projects: [
		{
			displayName: "node",
			testMatch: [
				"<rootDir>/{domain,functions,scripts,dev}/**/*.test.ts",
				"<rootDir>/tests/{functions,rules,browser}/**/*.test.ts",
			],
			transform: { "\\.[jt]s$": "@swc/jest" },
			transformIgnorePatterns: ["/node_modules/(?!@iconify-icons|@dicebear)"],
		},
		createNativeProject("ios", [
			"<rootDir>/src/**/*.test.{ts,tsx}",
			"<rootDir>/tests/{acceptance,screens}/**/*.test.tsx",
		]),
		createNativeProject("android", [
			"<rootDir>/src/adapters/**/*.test.{ts,tsx}",
			"<rootDir>/tests/acceptance/**/*.test.tsx",
		]),
	],
}
