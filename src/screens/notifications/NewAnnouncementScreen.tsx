import { announcementDraftSchema, canPostToAudience, WHOLE_SCHOOL } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ChipField } from "../../components/form/ChipField"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { showSuccessToast } from "../../helpers/toasts"
import { useSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

export function NewAnnouncementScreen({
	route,
}: StaticScreenProps<{ defaultAudience?: string } | undefined>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useStaffUser()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const { data: school } = useSchool(user.schoolId)
	const audiences = [WHOLE_SCHOOL, ...(school?.grades ?? user.grades)].filter((audience) =>
		canPostToAudience(user, audience),
	)

	const form = useZodForm({
		schema: announcementDraftSchema,
		defaultValues: { audience: route.params?.defaultAudience ?? audiences[0] ?? "", title: "", body: "" },
		async onSubmit(draft) {
			await callFunction("postAnnouncement", { ...draft, requestId })
			showSuccessToast(t("notifications.announcements.posted"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen
			form={form}
			title={t("notifications.announcements.new")}
			submitLabel={t("notifications.announcements.post")}
		>
			<ChipField
				control={form.control}
				name="audience"
				label={t("notifications.announcements.audience")}
				options={audiences.map((value) => ({
					value,
					label:
						value === WHOLE_SCHOOL
							? t("notifications.announcements.wholeSchool")
							: t("common.grade", { grade: value }),
				}))}
			/>
			<TextField control={form.control} name="title" label={t("notifications.announcements.titleLabel")} />
			<TextField
				control={form.control}
				name="body"
				label={t("notifications.announcements.bodyLabel")}
				multiline
			/>
		</FormScreen>
	)
}
