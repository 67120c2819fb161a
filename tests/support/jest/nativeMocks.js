for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
	Object.defineProperty(globalThis, name, { value, configurable: true, writable: true })
}

// Hermes lacks it, so tests must depend on the app's polyfill.
delete Intl.PluralRules

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default)
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"))
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }))

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}))
