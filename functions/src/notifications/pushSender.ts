export type PushSender = {
	/** When false, the app says so instead of asking for the notification permission. */
	isAvailable: boolean
	send: (userId: string, title: string, body: string, deepLink: string) => Promise<"sent" | "unavailable">
}

/** The sender of a deployment that has no push vendor. The feed and in-app banners do not depend on it. */
export const unavailablePushSender: PushSender = {
	isAvailable: false,
	send: () => Promise.resolve("unavailable"),
}
