import {
	type Child,
	childIdsSchema,
	countFreeSeats,
	formatFirstNames,
	hasErrorCode,
	type SchoolEvent,
} from "@najma/domain"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import * as z from "zod"
import { showSuccessToast } from "../../helpers/toasts"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { Field } from "../form/Field"
import { FormSheet } from "../form/FormSheet"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"

/** A snapshot from when Register was tapped, so that taking the last seat does not show "Event full". */
export type RegistrationRequest = { event: SchoolEvent; candidates: Child[] }

type Props = RegistrationRequest & { onClose: () => void }

const registrationFormSchema = z.object({ childIds: childIdsSchema })

/** Open while mounted. */
export function RegistrationSheet({ event, candidates, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { data: selectedChild } = useSelectedChild()
	const defaultChildren = candidates.filter(({ id }) => candidates.length === 1 || id === selectedChild?.id)

	const form = useZodForm({
		schema: registrationFormSchema,
		defaultValues: { childIds: defaultChildren.map(({ id }) => id) },
		async onSubmit({ childIds }) {
			await callFunction("registerForEvent", { eventId: event.id, childIds })
			const registeredChildren = candidates.filter(({ id }) => childIds.includes(id))
			showSuccessToast(t("events.registration.done", { names: formatFirstNames(registeredChildren, t) }))
			onClose()
		},
	})
	const { field, fieldState } = useController({ control: form.control, name: "childIds" })

	if (countFreeSeats(event) === 0 || hasErrorCode(form.submitError, "event-full")) {
		return (
			<Sheet
				isVisible
				onClose={onClose}
				illustration="ticket"
				title={t("errors.event-full")}
				message={t("events.registration.fullMessage")}
			>
				<Button label={t("common.done")} onPress={onClose} />
			</Sheet>
		)
	}
	return (
		<FormSheet
			form={form}
			submitLabel={t("events.registration.confirm")}
			onClose={onClose}
			illustration={event.illustration}
			title={t("events.registration.question")}
			message={event.title}
		>
			<Field error={fieldState.error?.message}>
				<RowGroup variant="muted">
					{candidates.map((child) => (
						<CheckRow
							key={child.id}
							leading={<Avatar person={child} />}
							label={child.name}
							description={t("common.grade", { grade: child.grade })}
							isChecked={field.value.includes(child.id)}
							onChange={(isChecked) =>
								field.onChange(
									isChecked ? [...field.value, child.id] : field.value.filter((id) => id !== child.id),
								)
							}
						/>
					))}
				</RowGroup>
			</Field>
		</FormSheet>
	)
}
