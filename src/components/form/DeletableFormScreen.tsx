import type { ReactElement, ReactNode } from "react"
import type { FieldValues } from "react-hook-form"
import { useAction } from "../../hooks/useAction"
import type { ZodForm } from "../../hooks/useZodForm"
import { DeleteButton, type Deletion } from "../ui/DeleteButton"
import { FormScreen } from "./FormScreen"

type Props<Input extends FieldValues, Output> = {
	form: ZodForm<Input, Output>
	title: string
	submitLabel: string
	/** Absent for a record that is not stored yet. */
	deletion?: Deletion | null
	children: ReactNode
}

/** A form with a Delete button in its header. Leaving from `onDelete` skips the discard confirmation. */
export function DeletableFormScreen<Input extends FieldValues, Output>({
	deletion,
	...formScreenProps
}: Props<Input, Output>): ReactElement {
	const { runAction: deleteRecord, isPending: isDeleting } = useAction(() => deletion?.onDelete())

	return (
		<FormScreen
			{...formScreenProps}
			confirmsDiscard={!isDeleting}
			headerActions={deletion && <DeleteButton {...deletion} onDelete={deleteRecord} />}
		/>
	)
}
