import { meetingLinksCollection, type VirtualClass } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { Linking } from "react-native"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { ClassCard } from "./ClassCard"
import { JoinClassButton } from "./JoinClassButton"

type Props = { virtualClass: VirtualClass; timeZone: string; onCancel: (virtualClass: VirtualClass) => void }

function HostJoinButton({ virtualClass }: { virtualClass: VirtualClass }): ReactElement {
	const { data: link, error } = useLiveDocument(meetingLinksCollection, virtualClass.id)

	async function openMeeting(): Promise<void> {
		if (!link) throw error
		await Linking.openURL(link.meetingUrl)
	}

	return (
		<JoinClassButton
			title={virtualClass.title}
			isJoinable={link !== undefined || error !== undefined}
			onPress={openMeeting}
		/>
	)
}

export const StaffClassCard = memo(function StaffClassCard({
	virtualClass,
	timeZone,
	onCancel,
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { id: classId, title } = virtualClass
	return (
		<ClassCard
			virtualClass={virtualClass}
			timeZone={timeZone}
			renderActions={(isJoinable) => (
				<>
					<IconButton
						icon="trash-outline"
						variant="muted"
						accessibilityLabel={t("events.classes.cancelNamed", { title })}
						onPress={() => onCancel(virtualClass)}
					/>
					<IconButton
						icon="pencil"
						variant="muted"
						accessibilityLabel={t("events.classes.editNamed", { title })}
						onPress={() => navigation.navigate("EditVirtualClass", { classId })}
					/>
					{isJoinable && <HostJoinButton virtualClass={virtualClass} />}
				</>
			)}
		/>
	)
})
