import {
	type Allowance,
	ALLOWANCE_PAYMENT_TIME,
	allowanceMonthDaySchema,
	type Child,
	createMoneyTextSchema,
	createNumberTextSchema,
	formatAmount,
	formatTime,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import * as z from "zod"
import { showSuccessToast } from "../../helpers/toasts"
import { useAllowanceDeletion } from "../../hooks/subscription/useAllowanceDeletion"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { ChipField } from "../form/ChipField"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { MoneyField } from "../form/MoneyField"
import { TextField } from "../form/TextField"
import { WeekdayField } from "../form/WeekdayField"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { Notice } from "../ui/Notice"
import { RowGroup } from "../ui/RowGroup"

type Props = { child: Child; allowance: Allowance | null }

const FREQUENCIES = ["weekly", "monthly"] as const

/** The form holds both day fields, and only the chosen frequency's is validated. */
const scheduleFormSchema = z.discriminatedUnion("frequency", [
	z.object({ frequency: z.literal("weekly"), weekday: z.int(), monthDay: z.string() }),
	z.object({
		frequency: z.literal("monthly"),
		weekday: z.int(),
		monthDay: createNumberTextSchema(allowanceMonthDaySchema),
	}),
])

export function AllowanceForm({ child, allowance }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { formatInstantDay } = useDateFormat(child.timeZone)
	const deletion = useAllowanceDeletion(child)
	const schedule = { frequency: "weekly" as const, weekday: 0, monthDay: 1, ...allowance?.schedule }
	const form = useZodForm({
		schema: z.object({ amountMinor: createMoneyTextSchema(child.currency), schedule: scheduleFormSchema }),
		defaultValues: {
			amountMinor: allowance ? formatAmount(allowance.amountMinor, child.currency) : "",
			schedule: { ...schedule, monthDay: String(schedule.monthDay) },
		},
		syncsDefaultValues: true,
		async onSubmit(fields) {
			await callFunction("setAllowance", { ...fields, childId: child.id })
			showSuccessToast(t("subscription.allowance.saved"))
			navigation.goBack()
		},
	})
	const frequency = useWatch({ control: form.control, name: "schedule.frequency" })

	function describeNextPayment(): string {
		if (!allowance) return t("subscription.allowance.none")
		if (allowance.nextReminderAt !== null) return t("subscription.allowance.waitingForTopUp")
		return t("subscription.allowance.nextPayment", { date: formatInstantDay(allowance.nextPaymentAt) })
	}

	return (
		<DeletableFormScreen
			form={form}
			deletion={allowance && deletion}
			title={t("subscription.allowance.title")}
			submitLabel={t(allowance ? "common.save" : "subscription.allowance.start")}
		>
			<RowGroup>
				<ListRow
					title={child.name}
					subtitle={describeNextPayment()}
					leading={<Avatar person={child} size={48} />}
				/>
			</RowGroup>
			<MoneyField
				control={form.control}
				name="amountMinor"
				label={t("wallet.amount")}
				currency={child.currency}
			/>
			<ChipField
				control={form.control}
				name="schedule.frequency"
				label={t("subscription.allowance.frequency")}
				options={FREQUENCIES.map((value) => ({
					value,
					label: t(`subscription.allowance.frequencies.${value}`),
				}))}
			/>
			{frequency === "weekly" ? (
				<WeekdayField
					control={form.control}
					name="schedule.weekday"
					label={t("subscription.allowance.weekday")}
				/>
			) : (
				<TextField
					control={form.control}
					name="schedule.monthDay"
					kind="integer"
					label={t("subscription.allowance.monthDay")}
					hint={t("subscription.allowance.monthDayHint")}
				/>
			)}
			<Notice
				message={t("subscription.allowance.notice", { time: formatTime(ALLOWANCE_PAYMENT_TIME, language) })}
			/>
		</DeletableFormScreen>
	)
}
