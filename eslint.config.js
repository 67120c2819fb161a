const expoConfig = require("eslint-config-expo/flat")
const simpleImportSort = require("eslint-plugin-simple-import-sort")
const { defineConfig, globalIgnores } = require("eslint/config")
const globals = require("globals")

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "**/*.bench.{ts,tsx}"]
const FIREBASE = ["firebase", "firebase/*"]

/** Forbids `files` to import `layers`, and anything that only development uses. */
function restrictImports(files, layers) {
	const patterns = [
		{
			group: ["swr/*"],
			message: "Metro loads a second copy of SWR for a subpath, which bypasses the account's cache.",
		},
		{
			group: ["**/dev/**", "**/tests/**", "**/benchmarks/**"],
			message: "Production code does not import development code.",
		},
		{
			group: layers,
			message: "Imports run one way: screens, components, hooks, stores and services, domain.",
		},
	]
	return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } }
}

const ABOVE_NAVIGATION = ["**/adapters/**", "**/functions/src/**"]
const ABOVE_COMPONENTS = [...ABOVE_NAVIGATION, "**/navigation/**", "**/screens/**"]
const ABOVE_HOOKS = [...ABOVE_COMPONENTS, "**/components/**"]

module.exports = defineConfig([
	globalIgnores(["**/dist", "**/lib", "**/.expo", "dev/.data", "android", "ios"]),
	expoConfig,
	{
		plugins: { "simple-import-sort": simpleImportSort },
		rules: {
			"simple-import-sort/imports": ["error", { groups: [["^\\u0000", "^node:", "^@?\\w", "^\\."]] }],
			"simple-import-sort/exports": "error",
			// tsc checks these, and far faster.
			"import/default": "off",
			"import/export": "off",
			"import/named": "off",
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/no-unresolved": "off",
		},
	},
	{ files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TEST_FILES,
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/no-non-null-assertion": "error",
		},
	},
	restrictImports(["index.ts", "src/adapters/**"], ["**/screens/**", "**/functions/src/**"]),
	restrictImports(["src/App.tsx", "src/navigation/**"], [...ABOVE_NAVIGATION, ...FIREBASE]),
	restrictImports(["src/screens/**"], [...ABOVE_NAVIGATION, "**/navigation/**", ...FIREBASE]),
	restrictImports(["src/components/**"], [...ABOVE_COMPONENTS, ...FIREBASE]),
	restrictImports(["src/hooks/**"], ABOVE_HOOKS),
	restrictImports(["src/{stores,services,helpers}/**"], [...ABOVE_HOOKS, "**/hooks/**"]),
	restrictImports(["functions/**"], ["**/src/**", "react", "react-native", ...FIREBASE]),
	restrictImports(["domain/**"], ["**/src/**", "react", "react-*", "expo*", "firebase*"]),
	{
		files: ["src/**"],
		ignores: [...TEST_FILES, "src/helpers/theme.ts"],
		rules: {
			"no-restricted-syntax": [
				"error",
				{
					selector:
						"ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border|borderTop|borderBottom)(Left|Right).*)$/]",
					message: "Use start and end styles, so that the layout mirrors in Arabic.",
				},
				{
					selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/]",
					message: "Take colours from the theme.",
				},
				{
					selector:
						"JSXText[value=/[A-Za-z\\u0600-\\u06ff]/], JSXAttribute[name.name=/^(label|title|subtitle|message|placeholder|hint|accessibilityLabel|aria-label)$/] > Literal[value=/[A-Za-z\\u0600-\\u06ff]/]",
					message: "Translate text that users read.",
				},
				{
					selector:
						"BinaryExpression[left.property.name='OS'][right.value='web'], Identifier[name='__DEV__']",
					message: "The app is built for the phone. Put browser and development code in dev/.",
				},
			],
		},
	},
])
