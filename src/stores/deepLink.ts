import { DEEP_LINK_PREFIX } from "@najma/domain"
import { create } from "zustand"

/** Holds a link until a signed-in navigator is ready to open it. */
export const useDeepLinkStore = create<{ pendingLink: string | null }>(() => ({ pendingLink: null }))

export function openDeepLink(url: string | null): void {
	// The development client launches the app with a link of its own under the same scheme.
	if (url?.startsWith(DEEP_LINK_PREFIX) && !url.includes("://expo-"))
		useDeepLinkStore.setState({ pendingLink: url })
}
