import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { NoChildrenState } from "../family/NoChildrenState"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"

function FamilyEmptyState(): ReactElement {
	const { t } = useLocale()
	const reason = useCurrentUser().enrolledSchoolIds.length > 0 ? "emptyFamily" : "unenrolled"
	return (
		<QueryView result={useChildren()} empty={<NoChildrenState />}>
			{() => (
				<EmptyState
					illustration="school"
					satellites={["speechBalloon", "hourglassNotDone"]}
					title={t(`chat.inbox.${reason}Title`)}
					message={t(`chat.inbox.${reason}Message`)}
				/>
			)}
		</QueryView>
	)
}

export function InboxEmptyState({ isSearching }: { isSearching: boolean }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	if (useCurrentUser().role !== "staff") return <FamilyEmptyState />

	const reason = isSearching ? "noMatch" : "emptyTeacher"
	return (
		<EmptyState
			illustration={isSearching ? "magnifyingGlassTiltedLeft" : "houseWithGarden"}
			satellites={["speechBalloon", "backpack"]}
			title={t(`chat.inbox.${reason}Title`)}
			message={t(`chat.inbox.${reason}Message`)}
			action={{
				label: t("chat.newMessage.title"),
				icon: "create-outline",
				onPress: () => navigation.navigate("NewMessage"),
			}}
		/>
	)
}
