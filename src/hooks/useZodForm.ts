import { zodResolver } from "@hookform/resolvers/zod"
import { AppError, type ErrorCode, getValidationMessage } from "@najma/domain"
import { useState } from "react"
import {
	type DefaultValues,
	type FieldPath,
	type FieldValues,
	useForm,
	type UseFormReturn,
} from "react-hook-form"
import type * as z from "zod"
import { useAction } from "./useAction"

type Options<Input extends FieldValues, Output> = {
	schema: z.ZodType<Output, Input>
	defaultValues: DefaultValues<NoInfer<Input>>
	/** For a stored record, which may be a cached copy: unedited fields follow changes to `defaultValues`. */
	syncsDefaultValues?: boolean
	onSubmit: (values: NoInfer<Output>) => Promise<void> | void
	/** Server errors to show beside a field. Their translations must take no parameter. */
	fieldsByErrorCode?: Partial<Record<ErrorCode, FieldPath<NoInfer<Input>>>>
}

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
	/** Validates, then runs `onSubmit`. A failure keeps the input. */
	submitForm: () => Promise<void>
	isSubmitting: boolean
	/** What `onSubmit` threw, for `<ErrorNotice>`. */
	submitError: unknown
}

const SYNC_RESET_OPTIONS = { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true }

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
	options: Options<Input, Output>,
): ZodForm<Input, Output> {
	const { schema, defaultValues, syncsDefaultValues, onSubmit, fieldsByErrorCode = {} } = options
	const form = useForm<Input, unknown, Output>({
		defaultValues,
		...(syncsDefaultValues && { values: defaultValues as Input, resetOptions: SYNC_RESET_OPTIONS }),
		resolver: zodResolver(schema, { error: getValidationMessage }),
	})
	const [submitError, setSubmitError] = useState<unknown>(null)

	async function submitValues(values: Output): Promise<void> {
		try {
			await onSubmit(values)
		} catch (error) {
			const field = error instanceof AppError && fieldsByErrorCode[error.code]
			if (field) form.setError(field, { message: `errors.${error.code}` }, { shouldFocus: true })
			else setSubmitError(error)
		}
	}

	const { runAction, isPending } = useAction(() => {
		setSubmitError(null)
		return form.handleSubmit(submitValues)()
	})

	return { ...form, submitForm: runAction, isSubmitting: isPending, submitError }
}
