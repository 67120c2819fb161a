import { formatCode, type School } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useJoinCode } from "../../hooks/school/useJoinCode"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { ConfirmButton } from "../ui/ConfirmButton"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"

export function JoinCodeCard({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function replaceCode(): Promise<void> {
		await callFunction("replaceJoinCode", {})
		showSuccessToast(t("school.joinCode.replaced"))
	}

	return (
		<QueryView isCompact result={useJoinCode(school)} skeleton={<SkeletonBlock height={184} />}>
			{({ code, shareCode }) => (
				<HeroCard>
					<Column>
						<AppText size="small" color="textInverseSecondary">
							{t("school.joinCode.title")}
						</AppText>
						<AppText selectable bold size="headline" color="textInverse">
							{formatCode(code)}
						</AppText>
						<AppText size="small" color="textInverseSecondary">
							{t("school.joinCode.message")}
						</AppText>
					</Column>
					<Row gap="sm">
						<Button label={t("common.share")} icon="share-outline" size="small" fill onPress={shareCode} />
						<ConfirmButton
							label={t("school.joinCode.replace")}
							icon="refresh"
							variant="surface"
							size="small"
							fill
							confirmation={{
								illustration: "key",
								title: t("school.joinCode.replaceTitle"),
								message: t("school.joinCode.replaceMessage"),
								confirmLabel: t("school.joinCode.replaceConfirm"),
							}}
							onConfirm={replaceCode}
						/>
					</Row>
				</HeroCard>
			)}
		</QueryView>
	)
}
