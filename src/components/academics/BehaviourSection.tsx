import { canDeleteBehaviourNote, queryChildBehaviourNotes } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { BehaviourNoteRow } from "./BehaviourNoteRow"
import { BehaviourSummaryCard } from "./BehaviourSummaryCard"
import type { SectionProps } from "./sections"

export function BehaviourSection({ school, scope }: SectionProps): ReactElement {
	const { t } = useLocale()
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const notes = usePagedQuery(queryChildBehaviourNotes(scope, null))
	const [deletingId, setDeletingId] = useState<string | null>(null)

	async function deleteNote(noteId: string): Promise<void> {
		await callFunction("deleteBehaviourNote", { noteId })
		showSuccessToast(t("academics.noteDeleted"))
	}

	const emptyState = (
		<EmptyState
			illustration="clappingHands"
			satellites={["lightBulb", "redHeart", "handshake"]}
			title={t("academics.behaviour.emptyTitle")}
			message={t("academics.behaviour.emptyMessage")}
		/>
	)
	return (
		<>
			<QueryView result={notes} empty={emptyState}>
				{(rows) => (
					<>
						<BehaviourSummaryCard notes={rows} />
						<RowGroup>
							{rows.map((note) => (
								<BehaviourNoteRow
									key={note.id}
									note={note}
									timeZone={school.timeZone}
									onDelete={canDeleteBehaviourNote(user, note) ? setDeletingId : undefined}
								/>
							))}
						</RowGroup>
					</>
				)}
			</QueryView>
			{notes.hasNextPage && (
				<Button label={t("common.showMore")} variant="link" onPress={notes.loadNextPage} />
			)}
			<ConfirmSheet
				isVisible={deletingId !== null}
				title={t("academics.behaviour.deleteTitle")}
				message={t("academics.behaviour.deleteMessage")}
				confirmLabel={t("common.delete")}
				isDestructive
				onConfirm={() => deletingId && deleteNote(deletingId)}
				onClose={() => setDeletingId(null)}
			/>
		</>
	)
}
