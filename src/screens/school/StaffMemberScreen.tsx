import { isPendingStaff, type School, staffAccessSchema, type User, usersCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { ChipField } from "../../components/form/ChipField"
import { Field } from "../../components/form/Field"
import { FormScreen } from "../../components/form/FormScreen"
import { ContactRow } from "../../components/school/ContactRow"
import { PermissionChecklist } from "../../components/school/PermissionChecklist"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

function StaffAccessForm({ school, member }: { school: School; member: User }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [isRemoving, setIsRemoving] = useState(false)
	const { id: userId, name } = member
	const isPending = isPendingStaff(member)
	const removeLabel = t(isPending ? "school.enrollments.declineConfirm" : "school.staff.remove")

	function closeScreenWithToast(message: string): void {
		showSuccessToast(message)
		// An administrator who gave up that permission has already lost this screen.
		if (navigation.isFocused()) navigation.goBack()
	}

	const form = useZodForm({
		schema: staffAccessSchema,
		defaultValues: { permissions: member.permissions, grades: member.grades },
		syncsDefaultValues: true,
		async onSubmit(values) {
			await callFunction("setStaffAccess", { ...values, userId })
			closeScreenWithToast(
				isPending ? t("school.staff.approvedToast", { name }) : t("school.staff.savedToast"),
			)
		},
	})
	const { field, fieldState } = useController({ control: form.control, name: "permissions" })

	async function removeMember(): Promise<void> {
		await callFunction("removeStaff", { userId })
		closeScreenWithToast(
			isPending ? t("school.staff.declinedToast") : t("school.staff.removedToast", { name }),
		)
	}

	const gradesField = (
		<ChipField
			control={form.control}
			name="grades"
			label={t("school.staff.grades")}
			options={school.grades.map((grade) => ({ value: grade, label: grade }))}
		/>
	)
	return (
		<FormScreen
			form={form}
			title={t("school.staff.member")}
			submitLabel={t(isPending ? "common.approve" : "common.save")}
			confirmsDiscard={!isRemoving}
		>
			<RowGroup>
				<ContactRow person={member} leading={<Avatar person={member} size={56} />} />
			</RowGroup>
			<Field label={t("school.staff.permissions")} error={fieldState.error?.message}>
				<PermissionChecklist permissions={field.value} onChange={field.onChange} gradesField={gradesField} />
			</Field>
			<Button label={removeLabel} variant="dangerLink" onPress={() => setIsRemoving(true)} />
			<ConfirmSheet
				isVisible={isRemoving}
				title={t(isPending ? "school.staff.declineTitle" : "school.staff.removeTitle", { name })}
				message={t(isPending ? "school.staff.declineMessage" : "school.staff.removeMessage")}
				confirmLabel={removeLabel}
				isDestructive
				onConfirm={removeMember}
				onClose={() => setIsRemoving(false)}
			/>
		</FormScreen>
	)
}

export function StaffMemberScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
	const { t } = useLocale()
	const result = combineResults({
		school: useStaffSchool(),
		member: useLiveDocument(usersCollection, route.params.userId),
	})
	return (
		<QueryScreen title={t("school.staff.member")} result={result}>
			{({ school, member }) => (
				// The key restarts the form when live data replaces a cached copy, so stale permissions are never saved back.
				<StaffAccessForm
					key={[...member.permissions, ...member.grades].join()}
					school={school}
					member={member}
				/>
			)}
		</QueryScreen>
	)
}
