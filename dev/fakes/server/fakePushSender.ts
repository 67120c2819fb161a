import type { PushSender } from "../../../functions/src/notifications/pushSender"

export type SentPush = { userId: string; title: string; body: string; deepLink: string }
export type FakePushSender = PushSender & { sentPushes: SentPush[] }

export function createFakePushSender(): FakePushSender {
	const sentPushes: SentPush[] = []
	return {
		isAvailable: true,
		sentPushes,
		async send(userId, title, body, deepLink) {
			sentPushes.push({ userId, title, body, deepLink })
			return "sent"
		},
	}
}
