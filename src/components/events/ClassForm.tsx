import { type IllustrationName, type VirtualClassDraft, virtualClassDraftSchema } from "@najma/domain"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { ChipField } from "../form/ChipField"
import { FormScreen } from "../form/FormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"
import { SlotTimeFields } from "./SlotTimeFields"

type Props = {
	title: string
	submitLabel: string
	timeZone: string
	grades: string[]
	defaultValues: VirtualClassDraft
	onSubmit: (draft: VirtualClassDraft) => Promise<void>
}

const ILLUSTRATIONS: IllustrationName[] = [
	"laptop",
	"abacus",
	"microscope",
	"openBook",
	"pencil",
	"artistPalette",
	"globeShowingEuropeAfrica",
	"mosque",
	"musicalNotes",
	"telescope",
]

export function ClassForm({
	title,
	submitLabel,
	timeZone,
	grades,
	defaultValues,
	onSubmit,
}: Props): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({
		schema: virtualClassDraftSchema,
		defaultValues,
		syncsDefaultValues: true,
		onSubmit,
		fieldsByErrorCode: { "start-in-past": "startTime" },
	})
	const { control } = form

	return (
		<FormScreen title={title} form={form} submitLabel={submitLabel}>
			<TextField control={control} name="title" label={t("events.fields.title")} />
			<IllustrationField control={control} name="illustration" options={ILLUSTRATIONS} />
			<ChipField
				control={control}
				name="grade"
				label={t("events.fields.grade")}
				options={grades.map((grade) => ({ value: grade, label: grade }))}
			/>
			<FormProvider {...form}>
				<SlotTimeFields timeZone={timeZone} />
			</FormProvider>
			<TextField
				control={control}
				name="meetingUrl"
				kind="url"
				label={t("events.fields.meetingUrl")}
				hint={t("events.fields.meetingUrlHint")}
			/>
			<TextField control={control} name="roomName" label={t("events.fields.roomName")} />
		</FormScreen>
	)
}
