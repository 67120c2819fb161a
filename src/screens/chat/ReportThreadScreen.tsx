import { CHAT_REPORT_REASONS, chatReportFieldsSchema, MESSAGE_PAGE_SIZE } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ChipField } from "../../components/form/ChipField"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { Notice } from "../../components/ui/Notice"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

export function ReportThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: chatReportFieldsSchema,
		defaultValues: { reason: undefined, note: "" },
		async onSubmit(fields) {
			await callFunction("reportThread", { ...fields, requestId, threadId: route.params.threadId })
			showSuccessToast(t("chat.report.sent"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen form={form} title={t("chat.report.title")} submitLabel={t("chat.report.submit")}>
			<Notice
				icon="shield-checkmark"
				message={t("chat.report.notice", { messageCount: MESSAGE_PAGE_SIZE })}
			/>
			<ChipField
				control={form.control}
				name="reason"
				label={t("chat.report.reason")}
				options={CHAT_REPORT_REASONS.map((value) => ({ value, label: t(`chat.report.reasons.${value}`) }))}
			/>
			<TextField control={form.control} name="note" multiline label={t("chat.report.note")} />
		</FormScreen>
	)
}
