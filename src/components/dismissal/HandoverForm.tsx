import { getFirstName, getPicker, handoverCodeSchema, hasErrorCode, type PickupGroup } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import * as z from "zod"
import { theme } from "../../helpers/theme"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { FormScreen } from "../form/FormScreen"
import { TextField } from "../form/TextField"
import { Notice } from "../ui/Notice"
import { PickupMembers } from "./PickupMembers"

type Props = { group: PickupGroup; scannedCode: string | undefined; onSubmit: () => void }

const handoverFormSchema = z.object({ handoverCode: handoverCodeSchema })

export function HandoverForm({ group, scannedCode, onSubmit }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	// The officer may not notice a sibling who appears live, so one counts as seen only after a "pickup-changed" error.
	const [seenChildIds, setSeenChildIds] = useState<string[] | null>(group.childIds)

	const form = useZodForm({
		schema: handoverFormSchema,
		defaultValues: { handoverCode: scannedCode ?? "" },
		async onSubmit({ handoverCode }): Promise<void> {
			const childIds = seenChildIds ?? group.childIds
			setSeenChildIds(childIds)
			onSubmit()
			try {
				await callFunction("confirmHandover", {
					groupId: group.id,
					familyId: group.familyId,
					childIds,
					handoverCode,
				})
			} catch (error) {
				// The notice follows `group.isCodeLocked` instead, so that it goes when the picker renews the code.
				if (hasErrorCode(error, "handover-code-locked")) return form.setValue("handoverCode", "")
				if (hasErrorCode(error, "pickup-changed")) setSeenChildIds(null)
				throw error
			}
			showSuccessToast(t("dismissal.handover.confirmed"))
		},
	})

	return (
		<FormScreen
			title={t("dismissal.handover.title")}
			form={form}
			submitLabel={t("dismissal.handover.confirm")}
			confirmsDiscard={false}
		>
			<PickupMembers group={group} />
			{group.isCodeLocked && (
				<Notice tone="red" icon="lock-closed" message={t("errors.handover-code-locked")} />
			)}
			<TextField
				control={form.control}
				name="handoverCode"
				kind="integer"
				label={t("dismissal.code.label")}
				hint={
					scannedCode
						? t("dismissal.handover.scannedHint")
						: t("dismissal.handover.typeHint", { name: getFirstName(getPicker(group, t).name) })
				}
				autoFocus={!scannedCode}
				autoComplete="off"
				onSubmitEditing={form.submitForm}
				style={styles.codeInput}
			/>
		</FormScreen>
	)
}

const styles = StyleSheet.create({
	codeInput: {
		minHeight: 64,
		fontFamily: theme.fonts.latin.bold,
		fontSize: theme.fontSize.headline,
		letterSpacing: theme.spacing.sm,
		textAlign: "center",
	},
})
