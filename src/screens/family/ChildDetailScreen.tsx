import { type Child, formatDate, getAge } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { LoginCodeCard } from "../../components/auth/LoginCodeCard"
import { ChildActions } from "../../components/family/ChildActions"
import { EnrollmentNotice } from "../../components/family/EnrollmentNotice"
import { EnrollmentPill } from "../../components/family/EnrollmentPill"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { Column, Row } from "../../components/ui/Layout"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { ValueRow } from "../../components/ui/ValueRow"
import { useChild } from "../../hooks/family/useChild"
import { useSchool } from "../../hooks/school/useSchool"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

function ChildDetail({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const isNarrow = useIsNarrow()
	const isOwner = useCurrentUser().role === "parent"
	const { data: school } = useSchool(child.schoolId)
	const age = getAge(child.birthDate, useToday(child.timeZone))
	const allergenNames = child.allergens.map((allergen) => t(`common.allergens.${allergen}`))

	const editButton = (
		<Button
			label={t("common.edit")}
			icon="create-outline"
			variant="surface"
			size="small"
			onPress={() => navigation.navigate("EditChild", { childId: child.id })}
		/>
	)
	return (
		<Screen headerActions={isOwner && editButton}>
			<Row gap="lg">
				<Avatar person={child} size={88} hasRing />
				<Column fill align="flex-start" gap="xs">
					<AppText role="heading" bold size={isNarrow ? "subtitle" : "title"}>
						{child.name}
					</AppText>
					<Row wrap gap="sm">
						<AppText size="small" color="textSecondary">
							{t("family.child.age", { count: age })}
						</AppText>
						<EnrollmentPill status={child.enrollmentStatus} />
					</Row>
				</Column>
			</Row>
			<EnrollmentNotice child={child} />
			{isOwner && <LoginCodeCard child={child} />}
			<RowGroup>
				<ValueRow label={t("family.settings.school")} value={school?.name[language] ?? ""} />
				<ValueRow label={t("family.childForm.grade")} value={child.grade} />
				<ValueRow label={t("family.childForm.birthDate")} value={formatDate(child.birthDate, language)} />
				<ValueRow
					label={t("family.childForm.allergens")}
					value={allergenNames.join(t("common.listSeparator")) || t("family.child.noAllergens")}
				/>
			</RowGroup>
			{isOwner && <ChildActions child={child} />}
		</Screen>
	)
}

export function ChildDetailScreen({ route }: StaticScreenProps<{ childId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useChild(route.params.childId)
	return (
		<QueryScreen title={t("family.settings.family")} result={result}>
			{(child) => <ChildDetail child={child} />}
		</QueryScreen>
	)
}
