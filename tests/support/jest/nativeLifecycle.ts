import AsyncStorage from "@react-native-async-storage/async-storage"
import { configure } from "@testing-library/react-native"
import { Image } from "expo-image"
import { Linking } from "react-native"

configure({ asyncUtilTimeout: 30_000 })

// The Firestore emulator sometimes never reports a write that commits while a listener starts.
const isWholeAppTest = /tests.(acceptance|screens)/.test(expect.getState().testPath ?? "")
if (isWholeAppTest) jest.retryTimes(1, { logErrorsBeforeRetry: true })

const logError = console.error

beforeEach(async () => {
	await AsyncStorage.clear()
	jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null)
	jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true)
	jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true)
	// Snapshots arrive from the emulator at any moment, so no test can wrap them in act().
	jest.spyOn(console, "error").mockImplementation((message, ...details) => {
		if (!/not wrapped in act|not configured to support act/.test(String(message)))
			logError(message, ...details)
	})
})

// Toasts, charts and the Firebase SDK leave timeouts that would fire after the environment is gone.
const timeouts: ReturnType<typeof setTimeout>[] = []
const startTimeout = globalThis.setTimeout
globalThis.setTimeout = Object.assign((...parameters: Parameters<typeof setTimeout>) => {
	const timeout = startTimeout(...parameters)
	timeouts.push(timeout)
	return timeout
}, startTimeout)

afterAll(() => timeouts.forEach(clearTimeout))
