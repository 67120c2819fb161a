import {
	type Child,
	createMoneyTextSchema,
	formatAmount,
	type IllustrationName,
	type SavingsGoal,
	savingsGoalFieldsSchema,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { FormScreen } from "../../components/form/FormScreen"
import { IllustrationField } from "../../components/form/IllustrationField"
import { MoneyField } from "../../components/form/MoneyField"
import { TextField } from "../../components/form/TextField"
import { Illustration } from "../../components/ui/Illustration"
import { Column } from "../../components/ui/Layout"
import { Notice } from "../../components/ui/Notice"
import { OrbitIllustration } from "../../components/ui/OrbitIllustration"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { useSavingsGoal } from "../../hooks/wallet/useSavingsGoal"

const GOAL_ILLUSTRATIONS: IllustrationName[] = [
	"moneyBag",
	"bicycle",
	"rollerSkate",
	"soccerBall",
	"teddyBear",
	"books",
	"artistPalette",
	"headphone",
	"telescope",
	"laptop",
	"airplane",
	"wrappedGift",
]

function SavingsGoalForm({ child, goal }: { child: Child; goal: SavingsGoal | null }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: savingsGoalFieldsSchema.extend({ targetMinor: createMoneyTextSchema(child.currency) }),
		defaultValues: {
			title: goal?.title ?? "",
			illustration: goal?.illustration ?? "moneyBag",
			targetMinor: goal ? formatAmount(goal.targetMinor, child.currency) : "",
		},
		syncsDefaultValues: true,
		async onSubmit(fields) {
			await callFunction("setSavingsGoal", { ...fields, childId: child.id })
			showSuccessToast(t("wallet.savings.saved"))
			navigation.goBack()
		},
	})

	const illustration = useWatch({ control: form.control, name: "illustration" })

	return (
		<FormScreen
			form={form}
			title={t(goal ? "wallet.savings.title" : "wallet.savings.newTitle")}
			submitLabel={t(goal ? "common.save" : "wallet.savings.create")}
		>
			<Column align="center">
				<OrbitIllustration size={184} satellites={["coin", "sparkles", "bullseye"]}>
					<Illustration name={illustration} size={64} />
				</OrbitIllustration>
			</Column>
			<TextField
				control={form.control}
				name="title"
				label={t("wallet.savings.name")}
				placeholder={t("wallet.savings.namePlaceholder")}
			/>
			<MoneyField
				control={form.control}
				name="targetMinor"
				label={t("wallet.savings.target")}
				currency={child.currency}
			/>
			<IllustrationField control={form.control} name="illustration" options={GOAL_ILLUSTRATIONS} />
			<Notice tone="green" icon="lock-closed" message={t("wallet.savings.hint")} />
		</FormScreen>
	)
}

function SavingsGoalLoader({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const goalResult = useSavingsGoal(child)
	return (
		<QueryScreen title={t("wallet.savings.title")} result={goalResult}>
			{(goal) => <SavingsGoalForm child={child} goal={goal} />}
		</QueryScreen>
	)
}

export function SavingsGoalScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("wallet.savings.title")}>
			{(child) => <SavingsGoalLoader child={child} />}
		</SelectedChildGate>
	)
}
