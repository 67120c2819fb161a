import type { Child, VirtualClass } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { Linking } from "react-native"
import { useCallFunction } from "../../hooks/useCallFunction"
import { Avatar } from "../ui/Avatar"
import { ClassCard } from "./ClassCard"
import { JoinClassButton } from "./JoinClassButton"

type Props = { virtualClass: VirtualClass; child: Child; isFeatured: boolean }

export const FamilyClassCard = memo(function FamilyClassCard({
	virtualClass,
	child,
	isFeatured,
}: Props): ReactElement {
	const callFunction = useCallFunction()

	async function joinClass(): Promise<void> {
		const { meetingUrl } = await callFunction("joinVirtualClass", {
			classId: virtualClass.id,
			childId: child.id,
		})
		// Unlike the in-app browser, the system opens the link in the meeting's own app.
		await Linking.openURL(meetingUrl)
	}

	return (
		<ClassCard
			virtualClass={virtualClass}
			timeZone={child.timeZone}
			isFeatured={isFeatured}
			avatar={<Avatar person={child} hasRing />}
			renderActions={(isJoinable) => (
				<JoinClassButton title={virtualClass.title} isJoinable={isJoinable} onPress={joinClass} />
			)}
		/>
	)
})
