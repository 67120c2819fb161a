import {
	CERTIFICATE_KINDS,
	type CertificateKind,
	type Child,
	formatSchoolYear,
	getFirstName,
} from "@najma/domain"
import { type ReactElement, useState } from "react"
import { CertificateCard } from "../../components/certificates/CertificateCard"
import { CertificateListSkeleton } from "../../components/certificates/CertificateListSkeleton"
import { NextMilestones } from "../../components/certificates/NextMilestones"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useCertificateSummary, useChildCertificates } from "../../hooks/certificates/useCertificates"
import { useLocale } from "../../hooks/useLocale"

type Tab = CertificateKind | "all"

const EMPTY_ILLUSTRATIONS = {
	all: "scroll",
	certificate: "sportsMedal",
	report: "graduationCap",
	achievement: "trophy",
} as const

function ChildCertificates({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const [tab, setTab] = useState<Tab>("all")
	const result = useChildCertificates(child, tab === "all" ? null : tab)
	const counts = useCertificateSummary(child).data?.counts

	const tabs = [
		{
			value: "all" as Tab,
			label: t("common.all"),
			count: counts && counts.certificate + counts.report + counts.achievement,
		},
		...CERTIFICATE_KINDS.map((kind) => ({
			value: kind,
			label: t(`certificates.tabs.${kind}`),
			count: counts?.[kind],
		})),
	]

	return (
		<Screen
			title={t("certificates.title")}
			isScrollable={false}
			offlineMessage={t("certificates.download.offline")}
		>
			<PagedList
				result={result}
				layout="cards"
				skeleton={<CertificateListSkeleton />}
				header={
					<>
						<ChildPicker />
						<SegmentedTabs tabs={tabs} selectedValue={tab} onSelect={setTab} />
						{tab === "achievement" && <NextMilestones child={child} />}
					</>
				}
				getSectionTitle={({ issuedDate }) =>
					t("certificates.schoolYear", { schoolYear: formatSchoolYear(issuedDate) })
				}
				renderRow={(certificate) => <CertificateCard certificate={certificate} />}
				empty={
					<EmptyState
						isCompact={tab === "achievement"}
						illustration={EMPTY_ILLUSTRATIONS[tab]}
						satellites={["glowingStar", "firstPlaceMedal", "sparkles"]}
						title={t(`certificates.empty.${tab}.title`)}
						message={t(`certificates.empty.${tab}.message`, { name: getFirstName(child.name) })}
					/>
				}
			/>
		</Screen>
	)
}

export function CertificatesScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("certificates.title")} skeleton={<CertificateListSkeleton />}>
			{(child) => <ChildCertificates child={child} />}
		</SelectedChildGate>
	)
}
