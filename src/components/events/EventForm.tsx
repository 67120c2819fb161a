import {
	createNumberTextSchema,
	eventCapacitySchema,
	eventDetailsSchema,
	type IllustrationName,
} from "@najma/domain"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import type * as z from "zod"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { FormScreen } from "../form/FormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"
import { SlotTimeFields } from "./SlotTimeFields"

const eventFormSchema = eventDetailsSchema.safeExtend({
	capacity: createNumberTextSchema(eventCapacitySchema),
})

type Props = {
	title: string
	submitLabel: string
	timeZone: string
	defaultValues: z.input<typeof eventFormSchema>
	onSubmit: (draft: z.output<typeof eventFormSchema>) => Promise<void>
}

const ILLUSTRATIONS: IllustrationName[] = [
	"partyPopper",
	"bus",
	"microscope",
	"soccerBall",
	"artistPalette",
	"performingArts",
	"books",
	"rocket",
	"telescope",
	"camping",
	"seedling",
	"graduationCap",
	"crescentMoon",
]

export function EventForm({ title, submitLabel, timeZone, defaultValues, onSubmit }: Props): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({
		schema: eventFormSchema,
		defaultValues,
		syncsDefaultValues: true,
		onSubmit,
		fieldsByErrorCode: { "start-in-past": "startTime", "capacity-below-registered": "capacity" },
	})
	const { control } = form

	return (
		<FormScreen title={title} form={form} submitLabel={submitLabel}>
			<TextField control={control} name="title" label={t("events.fields.title")} />
			<IllustrationField control={control} name="illustration" options={ILLUSTRATIONS} />
			<FormProvider {...form}>
				<SlotTimeFields timeZone={timeZone} />
			</FormProvider>
			<TextField control={control} name="location" label={t("events.fields.location")} />
			<TextField control={control} name="capacity" kind="integer" label={t("events.fields.capacity")} />
			<TextField control={control} name="description" multiline label={t("events.fields.description")} />
		</FormScreen>
	)
}
