import type { AttendanceStatus, RosterEntry } from "@najma/domain"
import { useState } from "react"
import { useCallFunction } from "../useCallFunction"

type StatusesByChildId = Record<string, AttendanceStatus>
type StatusEntry = { childId: string; status: AttendanceStatus }

type AttendanceDraft = {
	getStatus: (entry: RosterEntry) => AttendanceStatus | null
	setStatus: (entry: RosterEntry, status: AttendanceStatus) => void
	shownEntries: StatusEntry[]
	unsavedEntries: StatusEntry[]
	/** True while the user has changed a status on any date and not saved it. */
	hasEdits: boolean
	saveDraft: () => Promise<void>
}

/** Holds the user's changes over the live roster. Each date keeps its own, so changing the date loses nothing. */
export function useAttendanceDraft(grade: string, date: string, roster: RosterEntry[]): AttendanceDraft {
	const callFunction = useCallFunction()
	const [editsByDate, setEditsByDate] = useState<Record<string, StatusesByChildId>>({})
	const [savedEditsByDate, setSavedEditsByDate] = useState<Record<string, StatusesByChildId | undefined>>({})

	function getStatus({ id, initialStatus }: RosterEntry): AttendanceStatus | null {
		return editsByDate[date]?.[id] ?? initialStatus
	}

	function setStatus({ id, initialStatus }: RosterEntry, status: AttendanceStatus): void {
		const edits = { ...editsByDate[date], [id]: status }
		if (status === initialStatus) delete edits[id]
		setEditsByDate({ ...editsByDate, [date]: edits })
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
		// The edits stay on screen, because the reply can arrive before the listener's update.
		setSavedEditsByDate({ ...savedEditsByDate, [date]: editsByDate[date] })
	}

	return {
		getStatus,
		setStatus,
		shownEntries: listStatusEntries(roster),
		unsavedEntries,
		hasEdits: Object.entries(editsByDate).some(
			([editDate, edits]) => edits !== savedEditsByDate[editDate] && Object.keys(edits).length > 0,
		),
		saveDraft,
	}
}
