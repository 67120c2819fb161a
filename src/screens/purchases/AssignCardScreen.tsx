import {
	getFirstName,
	queryStudentStoreAccount,
	type StoreAccount,
	type Student,
	studentsCollection,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CardInputPanel } from "../../components/purchases/CardInputPanel"
import { SchoolCardRow } from "../../components/purchases/SchoolCardRow"
import { StudentRow } from "../../components/school/StudentRow"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { showSuccessToast } from "../../helpers/toasts"
import { useCardInput } from "../../hooks/purchases/useCardInput"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { combineResults, useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

function AssignCard({
	student,
	account,
}: {
	student: Student
	account: StoreAccount | undefined
}): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [isRemoving, setIsRemoving] = useState(false)
	const name = getFirstName(student.name)
	const cardInput = useCardInput({
		isEnabled: !isRemoving,
		async onCardNumber(cardNumber) {
			await callFunction("assignCard", { childId: student.id, cardNumber })
			showSuccessToast(t("purchases.card.assigned", { name }))
			navigation.goBack()
		},
	})

	async function removeCard(): Promise<void> {
		await callFunction("assignCard", { childId: student.id, cardNumber: null })
		showSuccessToast(t("purchases.card.removed"))
	}

	return (
		<Screen title={t("purchases.card.assignTitle")}>
			<RowGroup>
				<StudentRow student={student} />
			</RowGroup>
			<SchoolCardRow
				account={account}
				action={
					<Button
						label={t("common.remove")}
						variant="dangerLink"
						size="small"
						requiresNetwork
						onPress={() => setIsRemoving(true)}
					/>
				}
			/>
			<SectionHeader title={t(account?.cardNumber ? "purchases.card.replace" : "purchases.card.readNew")} />
			<CardInputPanel cardInput={cardInput} />
			<ConfirmSheet
				isVisible={isRemoving}
				illustration="identificationCard"
				title={t("purchases.card.removeTitle", { name })}
				message={t("purchases.card.removeMessage")}
				confirmLabel={t("common.remove")}
				isDestructive
				onConfirm={removeCard}
				onClose={() => setIsRemoving(false)}
			/>
		</Screen>
	)
}

export function AssignCardScreen({ route }: StaticScreenProps<{ studentId: string }>): ReactElement {
	const { t } = useLocale()
	const { schoolId } = useStaffUser()
	const { studentId } = route.params
	const result = combineResults({
		student: useLiveDocument(studentsCollection, studentId),
		accounts: useLiveQuery(queryStudentStoreAccount(schoolId, studentId)),
	})
	return (
		<QueryScreen title={t("purchases.card.assignTitle")} result={result} skeleton={<SummarySkeleton />}>
			{({ student, accounts }) => <AssignCard student={student} account={accounts[0]} />}
		</QueryScreen>
	)
}
