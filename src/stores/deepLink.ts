import { DEEP_LINK_PREFIX } from "@najma/domain"
import { create } from "zustand"

type DeepLinkState = {
	/** Waits here until a navigator that has its screen is ready. */
	pendingLink: string | null
	/** The link of the current screen, when that screen shows one record. */
	openRecordLink: string | null
}

export const useDeepLinkStore = create<DeepLinkState>(() => ({ pendingLink: null, openRecordLink: null }))

/** True when `link` leads to `screenLink`, whichever child it selects. */
export function isSameDestination(link: string, screenLink: string | null): boolean {
	return link.split("?")[0] === screenLink
}

export function openDeepLink(url: string | null): void {
	// The development client launches the app with a link of its own under the same scheme.
	if (url?.startsWith(DEEP_LINK_PREFIX) && !url.includes("://expo-"))
		useDeepLinkStore.setState({ pendingLink: url })
}
