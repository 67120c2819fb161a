import type { Student } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"
import { Notice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"

/** An administrator's actions on a student. */
export function StudentMenu({ student: { id, name, grade } }: { student: Student }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [openSheetName, setOpenSheetName] = useState<"menu" | "withdraw" | null>(null)

	function openMoveScreen(): void {
		setOpenSheetName(null)
		navigation.navigate("MoveStudents", { grade, studentId: id })
	}

	async function withdrawStudent(): Promise<void> {
		await callFunction("withdrawStudent", { childId: id })
		showSuccessToast(t("school.students.withdrawnToast", { name }))
		navigation.goBack()
	}

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				accessibilityLabel={t("school.students.manage")}
				onPress={() => setOpenSheetName("menu")}
			/>
			<Sheet isVisible={openSheetName === "menu"} title={name} onClose={() => setOpenSheetName(null)}>
				<Button
					label={t("school.move.action")}
					icon="swap-horizontal"
					variant="secondary"
					onPress={openMoveScreen}
				/>
				<Button
					label={t("school.students.withdraw")}
					variant="dangerLink"
					onPress={() => setOpenSheetName("withdraw")}
				/>
			</Sheet>
			<ConfirmSheet
				isVisible={openSheetName === "withdraw"}
				title={t("school.students.withdrawTitle", { name })}
				message={t("school.students.withdrawMessage")}
				confirmLabel={t("school.students.withdrawConfirm")}
				isDestructive
				onConfirm={withdrawStudent}
				onClose={() => setOpenSheetName(null)}
			>
				<Notice tone="gold" icon="library" message={t("school.students.withdrawLibraryHint")} />
			</ConfirmSheet>
		</>
	)
}
