import {
	type Child,
	getFirstName,
	hasCodeExpired,
	LOGIN_CODE_LIFETIME_MS,
	queryChildLoginCode,
} from "@najma/domain"
import type { ReactElement } from "react"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroMessageCard } from "../ui/HeroMessageCard"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { LoginCodeDigits } from "./LoginCodeDigits"

const COUNTDOWN_INTERVAL_MS = 1000

/** Returns "mm:ss". A phone whose clock is behind the server's still shows no more than the code's lifetime. */
function formatRemainingTime(expiresAt: string, now: Date): string {
	const remainingMs = Math.min(Date.parse(expiresAt) - now.getTime(), LOGIN_CODE_LIFETIME_MS)
	return new Date(remainingMs).toISOString().slice(14, 19)
}

/** Lets the owner issue a child's sign-in code, follow it, and allow its use when the server asks for that. */
export function LoginCodeCard({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const loginCodes = useLiveQuery(queryChildLoginCode(child.familyId, child.id))
	const now = useNow(COUNTDOWN_INTERVAL_MS)
	const name = getFirstName(child.name)

	function issueCode(): Promise<unknown> {
		return callFunction("issueLoginCode", { childId: child.id })
	}

	function decideLogin(isAllowed: boolean): Promise<void> {
		return callFunction("decideChildLogin", { childId: child.id, isAllowed })
	}

	function renderStatus(): ReactElement {
		const code = loginCodes.data?.find((candidate) => !hasCodeExpired(candidate, now))
		if (code?.status === "issued") {
			return (
				<HeroMessageCard
					illustration="key"
					title={t("auth.loginCode.title", { name })}
					message={t("auth.loginCode.instructions")}
				>
					<Column accessible aria-label={t("auth.loginCode.label", { code: [...code.loginCode].join(" ") })}>
						<LoginCodeDigits code={code.loginCode} />
					</Column>
					<Row justify="space-between">
						<AppText size="small" color="textInverseSecondary">
							{t("auth.loginCode.expiresIn", { time: formatRemainingTime(code.expiresAt, now) })}
						</AppText>
						<Button
							label={t("auth.loginCode.renew")}
							icon="refresh"
							variant="gold"
							size="small"
							requiresNetwork
							onPress={issueCode}
						/>
					</Row>
				</HeroMessageCard>
			)
		}
		if (code?.status === "awaitingOwner") {
			return (
				<HeroMessageCard
					illustration="key"
					title={t("auth.loginCode.approvalTitle", { name })}
					message={t("auth.loginCode.approvalMessage", { name })}
				>
					<Row>
						<Button
							fill
							label={t("auth.loginCode.deny")}
							variant="surface"
							requiresNetwork
							onPress={() => decideLogin(false)}
						/>
						<Button
							fill
							label={t("auth.loginCode.allow")}
							variant="gold"
							requiresNetwork
							onPress={() => decideLogin(true)}
						/>
					</Row>
				</HeroMessageCard>
			)
		}
		return (
			<HeroMessageCard
				illustration="key"
				title={t(code ? `auth.loginCode.${code.status}Title` : "auth.loginCode.title", { name })}
				message={t(code ? "auth.loginCode.usedMessage" : "auth.loginCode.message")}
			>
				<Button label={t("auth.loginCode.issue")} variant="gold" requiresNetwork onPress={issueCode} />
			</HeroMessageCard>
		)
	}

	return (
		<QueryView result={loginCodes} isCompact skeleton={<SkeletonBlock height={144} />}>
			{renderStatus}
		</QueryView>
	)
}
