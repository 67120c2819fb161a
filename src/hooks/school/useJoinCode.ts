import { formatCode, joinCodesCollection, type School } from "@najma/domain"
import { Share } from "react-native"
import { type LiveResult, mapResult, useLiveDocument } from "../useLiveQuery"
import { useLocale } from "../useLocale"

type JoinCode = { code: string; shareCode: () => Promise<unknown> }

/** For administrators and teachers. */
export function useJoinCode(school: School): LiveResult<JoinCode> {
	const { t, language } = useLocale()
	return mapResult(useLiveDocument(joinCodesCollection, school.id), ({ code }) => {
		const message = t("school.joinCode.shareText", { school: school.name[language], code: formatCode(code) })
		return { code, shareCode: () => Share.share({ message }) }
	})
}
