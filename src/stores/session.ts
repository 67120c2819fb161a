import * as z from "zod"
import { createPersistedStore } from "./createPersistedStore"

/** The last known session. It lets a warm start draw saved data before Firebase Auth has answered. */
const sessionSchema = z.object({
	userId: z.string().nullable(),
	/** The custom claims that the ID token is known to hold. */
	claims: z.record(z.string(), z.unknown()),
	selectedChildId: z.string().nullable(),
})

export const useSessionStore = createPersistedStore("session", sessionSchema, {
	userId: null,
	claims: {},
	selectedChildId: null,
})

export function resetSession(userId: string | null): void {
	useSessionStore.setState({ userId, claims: {}, selectedChildId: null })
}

export function selectChild(childId: string): void {
	useSessionStore.setState({ selectedChildId: childId })
}
