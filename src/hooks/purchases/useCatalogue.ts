import { type CatalogueItem, cataloguesCollection, type School } from "@najma/domain"
import { useSchool } from "../school/useSchool"
import { combineResults, type LiveResult, mapResult, useOptionalDocument } from "../useLiveQuery"

export type Catalogue = { school: School; items: CatalogueItem[] }

/** Returns a school's store items and meals, with the school whose currency and week they follow. */
export function useCatalogue(schoolId: string): LiveResult<Catalogue> {
	const catalogue = useOptionalDocument(cataloguesCollection, schoolId)
	return combineResults({
		school: useSchool(schoolId),
		items: mapResult(catalogue, (document) => document?.items ?? []),
	})
}
