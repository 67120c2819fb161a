import type { Student } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useController } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { translateValidationMessage } from "../../helpers/errorMessages"
import type { AssessmentZodForm } from "../../hooks/academics/useAssessmentForm"
import { useLocale } from "../../hooks/useLocale"
import { TextBox } from "../form/TextBox"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

type Props = Pick<AssessmentZodForm, "control" | "setFocus"> & {
	student: Student
	/** The keyboard's Next key moves to this student. */
	nextStudentId: string | undefined
}

export const ScoreRow = memo(function ScoreRow({
	control,
	setFocus,
	student,
	nextStudentId,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name: `scoresByChildId.${student.id}`, defaultValue: "" })

	return (
		<ListRow
			title={student.name}
			leading={<Avatar person={student} size={40} />}
			subtitle={
				error?.message && (
					<AppText role="alert" size="small" color="red">
						{translateValidationMessage(error.message, language)}
					</AppText>
				)
			}
			action={
				<View style={styles.inputContainer}>
					<TextBox
						ref={ref}
						kind="decimal"
						accessibilityLabel={t("academics.marks.scoreLabel", { name: student.name })}
						placeholder="–"
						selectTextOnFocus
						returnKeyType={nextStudentId ? "next" : "done"}
						inputAccessoryViewButtonLabel={t(nextStudentId ? "common.next" : "common.done")}
						submitBehavior={nextStudentId ? "submit" : "blurAndSubmit"}
						onSubmitEditing={() => nextStudentId && setFocus(`scoresByChildId.${nextStudentId}`)}
						hasError={error !== undefined}
						value={value}
						onChangeText={onChange}
						onBlur={onBlur}
						style={styles.input}
					/>
				</View>
			}
		/>
	)
})

const styles = StyleSheet.create({ inputContainer: { width: 88 }, input: { textAlign: "center" } })
