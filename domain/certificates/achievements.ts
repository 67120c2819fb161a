import { type CurrencyCode, formatMoney } from "../common/money"
import type { LocalizedText } from "../common/text"
import type { Child } from "../family/child"
import { localizeText } from "../locales/translator"
import type { CertificateSummary } from "./certificate"
import type { CertificateWording, Emblem } from "./content"

const MILESTONES = [
	{ id: "tasks1", type: "tasks", target: 1, emblem: "glowingStar" },
	{ id: "tasks10", type: "tasks", target: 10, emblem: "rocket" },
	{ id: "tasks50", type: "tasks", target: 50, emblem: "trophy" },
	{ id: "tasks100", type: "tasks", target: 100, emblem: "firstPlaceMedal" },
	{ id: "streak7", type: "streak", target: 7, emblem: "fire" },
	{ id: "streak30", type: "streak", target: 30, emblem: "fire" },
] as const satisfies { id: string; type: string; target: number; emblem: Emblem }[]

export type Milestone = (typeof MILESTONES)[number]
export type MilestoneProgress = { milestone: Milestone; count: number }

/** Returns the milestones in the range (`previousCount`, `count`]. A late approval can lengthen a streak by many days. */
export function getCrossedMilestones(
	type: Milestone["type"],
	previousCount: number,
	count: number,
): Milestone[] {
	return MILESTONES.filter(
		(milestone) => milestone.type === type && previousCount < milestone.target && milestone.target <= count,
	)
}

/** Returns the next milestone of each type that has one left, with the child's current count. */
export function getMilestoneProgress(
	child: Pick<Child, "taskCounts" | "streakDayCount">,
	awardedTargets: CertificateSummary["milestones"],
): MilestoneProgress[] {
	const counts = { tasks: child.taskCounts.approved, streak: child.streakDayCount }
	return (["tasks", "streak"] as const).flatMap((type) => {
		const count = counts[type]
		const [milestone] = getCrossedMilestones(type, Math.max(count, awardedTargets[type]), Infinity)
		return milestone ? [{ milestone, count }] : []
	})
}

function buildAchievementWording(
	id: Milestone["id"] | "goal" | "savings",
	emblem: Emblem,
	citation: LocalizedText,
): CertificateWording {
	return {
		kind: "achievement",
		emblem,
		label: localizeText((t) => t("certificates.kinds.achievement")),
		title: localizeText((t) => t(`certificates.achievements.${id}.title`)),
		body: { type: "citation", text: citation },
	}
}

export function buildMilestoneWording({ id, emblem }: Milestone): CertificateWording {
	const citation = localizeText((t) => t(`certificates.achievements.${id}.citation`))
	return buildAchievementWording(id, emblem, citation)
}

export function buildGoalWording(goal: string, targetStars: number): CertificateWording {
	const citation = localizeText((t) =>
		t("certificates.achievements.goal.citation", { goal, stars: t("common.stars", { count: targetStars }) }),
	)
	return buildAchievementWording("goal", "bullseye", citation)
}

export function buildSavingsWording(
	goal: string,
	targetMinor: number,
	currency: CurrencyCode,
): CertificateWording {
	const citation = localizeText((t, language) => {
		// A no-break space keeps the currency and the number on one line.
		const amount = formatMoney(targetMinor, currency, language).replace(" ", "\u00a0")
		return t("certificates.achievements.savings.citation", { goal, amount })
	})
	return buildAchievementWording("savings", "gemStone", citation)
}
