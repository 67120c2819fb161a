import type { AppError } from "@najma/domain"
import type { ReactElement } from "react"
import { getErrorMessage } from "../../helpers/errorMessages"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "./EmptyState"

type Props = { error: AppError; onRetry: () => void; isCompact?: boolean }

export function ErrorState({ error, onRetry, isCompact }: Props): ReactElement {
	const { t, language } = useLocale()

	if (error.code === "offline") {
		return (
			<EmptyState
				isCompact={isCompact}
				illustration="satelliteAntenna"
				title={t("common.state.offlineTitle")}
				message={t("common.state.offlineMessage")}
			/>
		)
	}
	if (error.code === "not-found") {
		return (
			<EmptyState
				isCompact={isCompact}
				illustration="magnifyingGlassTiltedLeft"
				title={t("common.state.goneTitle")}
				message={t("common.state.goneMessage")}
			/>
		)
	}
	return (
		<EmptyState
			isCompact={isCompact}
			illustration="warning"
			title={t("common.state.errorTitle")}
			message={getErrorMessage(error, language)}
			action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
		/>
	)
}
