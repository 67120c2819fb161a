import {
	addDays,
	type Book,
	DEFAULT_LOAN_DAYS,
	getFirstName,
	libraryOperations,
	MAX_LOAN_DAYS,
	type Student,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { ChipField } from "../form/ChipField"
import { DateField } from "../form/DateField"
import { FormScreen } from "../form/FormScreen"
import { StudentRow } from "../school/StudentRow"
import { RowGroup } from "../ui/RowGroup"
import { BookRow } from "./BookRow"

const WEEK_COUNTS = [1, 2, 3]

type Props = { book: Book; student: Student; timeZone: string; onChangeStudent: () => void }

/** The whole screen that confirms a loan and its due date. */
export function LoanForm({ book, student, timeZone, onChangeStudent }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const today = useToday(timeZone)
	const name = getFirstName(student.name)
	const form = useZodForm({
		schema: libraryOperations.lendBook.input.pick({ dueDate: true }),
		defaultValues: { dueDate: addDays(today, DEFAULT_LOAN_DAYS) },
		async onSubmit({ dueDate }) {
			await callFunction("lendBook", { requestId, bookId: book.id, childId: student.id, dueDate })
			showSuccessToast(t("library.lend.done", { name }))
			navigation.goBack()
		},
	})

	return (
		<FormScreen
			title={t("library.lend.title")}
			form={form}
			submitLabel={t("library.lend.submit", { name })}
			confirmsDiscard={false}
		>
			<RowGroup>
				<BookRow book={book} />
				<StudentRow student={student} onPress={onChangeStudent} />
			</RowGroup>
			<DateField
				control={form.control}
				name="dueDate"
				label={t("library.lend.dueDate")}
				minimumDate={today}
				maximumDate={addDays(today, MAX_LOAN_DAYS)}
			/>
			<ChipField
				control={form.control}
				name="dueDate"
				options={WEEK_COUNTS.map((count) => ({
					value: addDays(today, 7 * count),
					label: t("library.lend.weeks", { count }),
				}))}
			/>
		</FormScreen>
	)
}
