import type { AttendanceStatus, RosterEntry } from "@najma/domain"
import { useCallback, useState } from "react"
import { useCallFunction } from "../useCallFunction"

type StatusEntry = { childId: string; status: AttendanceStatus }
type Edit = StatusEntry & { date: string; isSaved: boolean }

type AttendanceDraft = {
	getStatus: (entry: RosterEntry) => AttendanceStatus | null
	setStatus: (childId: string, status: AttendanceStatus) => void
	displayedEntries: StatusEntry[]
	unsavedEntries: StatusEntry[]
	/** True while the user has changed a status on any date and not saved it. */
	hasUnsavedEdits: boolean
	saveDraft: () => Promise<void>
}

/** Holds the user's edits over the live roster. Each date keeps its own, so changing `date` loses nothing. */
export function useAttendanceDraft(grade: string, date: string, roster: RosterEntry[]): AttendanceDraft {
	const callFunction = useCallFunction()
	const [edits, setEdits] = useState<Edit[]>([])
	const dateEdits = edits.filter((edit) => edit.date === date)

	// An edit is dropped once the roster has its status, so that it cannot mask a colleague's later change.
	const redundantEdits = dateEdits.filter(({ childId, status }) =>
		roster.some((entry) => entry.id === childId && entry.initialStatus === status),
	)
	if (redundantEdits.length > 0) setEdits(edits.filter((edit) => !redundantEdits.includes(edit)))

	const setStatus = useCallback(
		(childId: string, status: AttendanceStatus) =>
			setEdits((currentEdits) => [
				...currentEdits.filter((edit) => edit.date !== date || edit.childId !== childId),
				{ date, childId, status, isSaved: false },
			]),
		[date],
	)

	function getStatus({ id, initialStatus }: RosterEntry): AttendanceStatus | null {
		return dateEdits.find(({ childId }) => childId === id)?.status ?? initialStatus
	}

	function listStatusEntries(entries: RosterEntry[]): StatusEntry[] {
		return entries.flatMap((entry) => {
			const status = getStatus(entry)
			return status ? [{ childId: entry.id, status }] : []
		})
	}

	const unsavedRoster = roster.filter((entry) => getStatus(entry) !== entry.savedStatus)
	const unsavedEntries = listStatusEntries(unsavedRoster)

	async function saveDraft(): Promise<void> {
		const familyIds = unsavedRoster.map(({ student }) => student.familyId)
		await callFunction("saveAttendance", { grade, date, entries: unsavedEntries, familyIds })
		// Marked instead of dropped, because the response can arrive before the listener's update.
		setEdits((currentEdits) =>
			currentEdits.map((edit) => (dateEdits.includes(edit) ? { ...edit, isSaved: true } : edit)),
		)
	}

	return {
		getStatus,
		setStatus,
		displayedEntries: listStatusEntries(roster),
		unsavedEntries,
		hasUnsavedEdits: edits.some(({ isSaved }) => !isSaved),
		saveDraft,
	}
}
