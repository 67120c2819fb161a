import type { ReactElement } from "react"
import { GiftForm } from "../../components/rewards/GiftForm"

export function NewGiftScreen(): ReactElement {
	return <GiftForm gift={null} />
}
