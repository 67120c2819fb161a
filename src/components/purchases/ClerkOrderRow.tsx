import { formatOrderLines, type MealOrder, type Purchase } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useOpenOrder } from "../../hooks/purchases/useOpenOrder"
import { useLanguage } from "../../hooks/useLocale"
import { StudentRecordRow } from "../school/StudentRecordRow"
import { AppText } from "../ui/AppText"
import { AllergenWarning } from "./AllergenWarning"

type Props = { order: Purchase | MealOrder; trailing?: ReactNode; action?: ReactNode }

export function ClerkOrderRow({ order, trailing, action }: Props): ReactElement {
	const language = useLanguage()
	const openOrder = useOpenOrder()
	return (
		<StudentRecordRow
			childId={order.childId}
			renderSubtitle={(student) => (
				<>
					<AppText size="small" color="textSecondary">
						{formatOrderLines(order.items, language)}
					</AppText>
					<AllergenWarning items={order.items} childAllergens={student?.allergens ?? []} />
				</>
			)}
			trailing={trailing}
			action={action}
			onPress={() => openOrder(order)}
		/>
	)
}
