import {
	type AbsenceNote,
	type AbsenceReason,
	canDeleteAbsenceNote,
	type ChildScope,
	describeAbsence,
	formatDateRange,
	type IllustrationName,
	queryChildAbsenceNotes,
} from "@najma/domain"
import { memo, type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { IllustrationTile } from "../ui/Tile"

const REASON_ILLUSTRATIONS: Record<AbsenceReason, IllustrationName> = {
	illness: "faceWithThermometer",
	appointment: "spiralCalendar",
	travel: "airplane",
	family: "houseWithGarden",
	other: "envelope",
}

const AbsenceNoteRow = memo(function AbsenceNoteRow({ note }: { note: AbsenceNote }): ReactElement {
	const { t, language } = useLocale()
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const [isDeleting, setIsDeleting] = useState(false)
	const dates = formatDateRange(note, language)

	async function deleteNote(): Promise<void> {
		await callFunction("deleteAbsenceNote", { noteId: note.id })
		showSuccessToast(t("academics.noteDeleted"))
	}

	return (
		<>
			<ListRow
				title={dates}
				subtitle={
					<AppText size="small" color="textSecondary">
						{describeAbsence(note, t)}
					</AppText>
				}
				leading={<IllustrationTile name={REASON_ILLUSTRATIONS[note.reason]} />}
				action={
					canDeleteAbsenceNote(user, note) && (
						<IconButton
							icon="trash-outline"
							variant="muted"
							accessibilityLabel={t("academics.absence.delete", { dates })}
							onPress={() => setIsDeleting(true)}
						/>
					)
				}
			/>
			<ConfirmSheet
				isVisible={isDeleting}
				title={t("academics.absence.deleteTitle")}
				message={t("academics.absence.deleteMessage")}
				confirmLabel={t("common.delete")}
				isDestructive
				onConfirm={deleteNote}
				onClose={() => setIsDeleting(false)}
			/>
		</>
	)
})

/** A child's absence notes, latest first. It renders nothing when there are none. */
export function AbsenceNoteList({ scope }: { scope: ChildScope }): ReactElement {
	const { t } = useLocale()
	const notes = usePagedQuery(queryChildAbsenceNotes(scope))
	return (
		<QueryView isCompact result={notes} empty={null}>
			{(rows) => (
				<>
					<SectionHeader title={t("academics.absence.listTitle")} />
					<RowGroup>
						{rows.map((note) => (
							<AbsenceNoteRow key={note.id} note={note} />
						))}
					</RowGroup>
					{notes.hasNextPage && (
						<Button label={t("common.showMore")} variant="link" onPress={notes.loadNextPage} />
					)}
				</>
			)}
		</QueryView>
	)
}
