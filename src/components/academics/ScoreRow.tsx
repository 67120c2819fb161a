import type { Student } from "@najma/domain"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { translateValidationMessage } from "../../helpers/errorMessages"
import type { AssessmentZodForm } from "../../hooks/academics/useAssessmentForm"
import { useLocale } from "../../hooks/useLocale"
import { TextBox } from "../form/TextBox"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

type Props = {
	form: AssessmentZodForm
	student: Student
	/** The keyboard's Next key moves to this student. */
	nextStudent: Student | undefined
}

export function ScoreRow({ form, student, nextStudent }: Props): ReactElement {
	const { t, language } = useLocale()
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control: form.control, name: `scoresByChildId.${student.id}`, defaultValue: "" })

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
				<View style={styles.box}>
					<TextBox
						ref={ref}
						kind="decimal"
						accessibilityLabel={t("academics.marks.scoreLabel", { name: student.name })}
						placeholder="–"
						selectTextOnFocus
						returnKeyType={nextStudent ? "next" : "done"}
						inputAccessoryViewButtonLabel={t(nextStudent ? "common.next" : "common.done")}
						submitBehavior={nextStudent ? "submit" : "blurAndSubmit"}
						onSubmitEditing={() => nextStudent && form.setFocus(`scoresByChildId.${nextStudent.id}`)}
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
}

const styles = StyleSheet.create({ box: { width: 88 }, input: { textAlign: "center" } })
