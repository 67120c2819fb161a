export type PushMessage = { title: string; body: string; deepLink: string }

export type PushPermission = "granted" | "denied" | "undetermined"

export type PushGateway = {
	getPermission: () => Promise<PushPermission>
	/** Asks for permission if needed. Returns this device's push token, or null when permission is denied. */
	register: (userId: string) => Promise<string | null>
	/** Invalidates the device's token and clears delivered pushes. */
	unregister: () => Promise<void>
	/** Reports each push that arrives while the app is open. Returns a function that unsubscribes. */
	onReceive: (handler: (message: PushMessage) => void) => () => void
	/** Reports the deep link of each tapped push, including one that launched the app. */
	onOpen: (handler: (deepLink: string) => void) => () => void
}
