const http = require("node:http")
const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const NodeXMLHttpRequest = require("xhr2")

// With keep-alive, a request can reuse a socket that the emulator is closing, and fail.
http.globalAgent = new http.Agent({ keepAlive: false })
NodeXMLHttpRequest.nodejsSet({ httpAgent: http.globalAgent })

// Firestore sends "" with each GET, and xhr2 prints a warning for any body but null.
class XMLHttpRequest extends NodeXMLHttpRequest {
	send(body) {
		super.send(body || null)
	}
}

/** React Native's test environment, plus Node's networking for nativeMocks.js to restore after the preset's setup. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
	constructor(config, context) {
		super(config, context)
		this.global.nodeNetworking = {
			fetch,
			Headers,
			Request,
			Response,
			AbortController,
			URL,
			URLSearchParams,
			TextDecoder,
			XMLHttpRequest,
		}
	}
}
