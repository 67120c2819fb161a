import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useCallback, useEffect } from "react"
import { InboxRow } from "../../components/chat/InboxRow"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { SkeletonRows } from "../../components/ui/Skeleton"
import { useStudentEntries } from "../../hooks/chat/useStudentEntries"
import { useLocale } from "../../hooks/useLocale"

/** Lets a teacher choose one of a student's adults. With only one, it opens that thread at once. */
export function RecipientsScreen({ route }: StaticScreenProps<{ childId: string }>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useStudentEntries(route.params.childId)
	const onlyThreadId = result.data?.length === 1 ? result.data[0]?.threadId : undefined

	const openThread = useCallback(
		(threadId: string) => navigation.dispatch(StackActions.replace("ChatThread", { threadId })),
		[navigation],
	)

	useEffect(() => {
		if (onlyThreadId) openThread(onlyThreadId)
	}, [onlyThreadId, openThread])

	return (
		<Screen title={t("chat.newMessage.title")}>
			<QueryView result={result} skeleton={<SkeletonRows rowCount={2} />}>
				{(entries) => (
					<>
						<SectionHeader title={t("chat.newMessage.chooseAdult")} />
						<RowGroup>
							{entries.map((entry) => (
								<InboxRow key={entry.id} entry={entry} onOpen={openThread} />
							))}
						</RowGroup>
					</>
				)}
			</QueryView>
		</Screen>
	)
}
