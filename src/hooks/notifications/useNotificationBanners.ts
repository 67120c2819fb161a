import { type IllustrationName, MINUTE_MS, type Notification } from "@najma/domain"
import { useEffect, useEffectEvent, useRef } from "react"
import { showNotificationBanner } from "../../helpers/toasts"
import type { PushMessage } from "../../services/pushGateway"
import { isSameDestination, openDeepLink, useDeepLinkStore } from "../../stores/deepLink"
import { useLanguage } from "../useLocale"
import { useServices } from "../useServices"
import { useMarkNotificationRead, useOpenNotification, useUnreadNotifications } from "./useNotifications"

const MAX_BANNER_AGE_MS = 2 * MINUTE_MS

/** Shows a banner for each notification that arrives. One about the record on screen is marked read instead. */
export function useNotificationBanners(): void {
	const { clock, pushGateway } = useServices()
	const language = useLanguage()
	const { data: unreadNotifications } = useUnreadNotifications()
	const openRecordLink = useDeepLinkStore((state) => state.openRecordLink)
	const markRead = useMarkNotificationRead()
	const openNotification = useOpenNotification()
	const seenIdsRef = useRef<Set<string> | null>(null)
	const lastBannerRef = useRef("")

	function showBanner(
		{ title, body, deepLink }: PushMessage,
		illustration: IllustrationName,
		onPress: () => void,
	): void {
		// A notification arrives twice, as a document and as a push.
		const bannerKey = [title, body, deepLink].join("\n")
		if (bannerKey === lastBannerRef.current || isSameDestination(deepLink, openRecordLink)) return
		lastBannerRef.current = bannerKey
		showNotificationBanner(title, body, illustration, onPress)
	}

	const handlePush = useEffectEvent((message: PushMessage) =>
		showBanner(message, "bell", () => openDeepLink(message.deepLink)),
	)
	useEffect(() => pushGateway.onReceive((message) => handlePush(message)), [pushGateway])

	const handleNewNotification = useEffectEvent((notification: Notification) => {
		const { title, body, deepLink, illustration, createdAt } = notification
		// The celebration already announces an approval.
		if (notification.kind === "taskApproved") return
		if (clock.getNow().getTime() - Date.parse(createdAt) > MAX_BANNER_AGE_MS) return
		showBanner({ title: title[language], body: body[language], deepLink }, illustration, () =>
			openNotification(notification),
		)
	})
	useEffect(() => {
		if (!unreadNotifications) return
		const [newest] = unreadNotifications
		const seenIds = seenIdsRef.current
		if (newest && seenIds && !seenIds.has(newest.id)) handleNewNotification(newest)
		seenIdsRef.current = new Set([...(seenIds ?? []), ...unreadNotifications.map(({ id }) => id)])
	}, [unreadNotifications])

	useEffect(() => {
		unreadNotifications
			?.filter(({ deepLink }) => isSameDestination(deepLink, openRecordLink))
			.forEach(markRead)
	}, [unreadNotifications, openRecordLink, markRead])
}
