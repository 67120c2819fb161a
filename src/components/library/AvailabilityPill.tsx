import type { Book } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"

export function AvailabilityPill({ book }: { book: Book }): ReactElement {
	const { t } = useLocale()
	if (book.isArchived) return <Pill tone="violet" label={t("library.availability.archived")} />
	if (book.available) return <Pill tone="green" label={t("library.availability.available")} />
	return <Pill tone="orange" label={t("library.availability.borrowed")} />
}
