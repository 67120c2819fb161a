import { BOOK_GENRES } from "@najma/domain"
import type { ReactElement } from "react"
import type { BookAvailability, BookSearch } from "../../hooks/library/useBookSearch"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { Chip, ScrollRow } from "../ui/Chip"
import { GenreIcon } from "./GenreIcon"

const FAMILY_AVAILABILITIES: BookAvailability[] = ["all", "available", "borrowed"]

export function BookFilterBar({ search: { filters, changeFilters } }: { search: BookSearch }): ReactElement {
	const { t } = useLocale()
	const availabilities =
		useCurrentUser().role === "staff"
			? [...FAMILY_AVAILABILITIES, "archived" as const]
			: FAMILY_AVAILABILITIES

	return (
		<>
			<ScrollRow>
				<Chip
					role="radio"
					label={t("library.allGenres")}
					isSelected={filters.genre === null}
					onPress={() => changeFilters({ genre: null })}
				/>
				{BOOK_GENRES.map((genre) => (
					<Chip
						key={genre}
						role="radio"
						label={t(`library.genres.${genre}`)}
						leading={<GenreIcon genre={genre} />}
						isSelected={genre === filters.genre}
						onPress={() => changeFilters({ genre })}
					/>
				))}
			</ScrollRow>
			<ScrollRow>
				{availabilities.map((availability) => (
					<Chip
						key={availability}
						role="radio"
						label={t(`library.availability.${availability}`)}
						isSelected={availability === filters.availability}
						onPress={() => changeFilters({ availability })}
					/>
				))}
			</ScrollRow>
		</>
	)
}
