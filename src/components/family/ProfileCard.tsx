import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useSchool } from "../../hooks/school/useSchool"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { HeroCard } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"

export function ProfileCard(): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const user = useCurrentUser()
	const { data: school } = useSchool(user.schoolId)

	return (
		<HeroCard accessibilityHint={t("auth.profile.title")} onPress={() => navigation.navigate("EditProfile")}>
			<Row>
				<Avatar person={user} size={68} hasRing />
				<Column fill>
					<AppText size="caption" color="textInverseSecondary" numberOfLines={1}>
						{school?.name[language] ?? t(`family.settings.roles.${user.role}`)}
					</AppText>
					<AppText bold size="subtitle" color="textInverse" numberOfLines={2}>
						{user.name}
					</AppText>
					<AppText size="small" color="textInverseSecondary" numberOfLines={1}>
						{user.email}
					</AppText>
				</Column>
				<Icon name="chevron-forward" size={18} color="textInverseSecondary" />
			</Row>
		</HeroCard>
	)
}
