import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AboutSection } from "../../components/auth/AboutSection"
import { SignOutButton } from "../../components/auth/SignOutButton"
import { VerifyEmailNotice } from "../../components/auth/VerifyEmailNotice"
import { FamilySettingsSection } from "../../components/family/FamilySettingsSection"
import { LanguageSettingsRow } from "../../components/family/LanguageSettingsRow"
import { ProfileCard } from "../../components/family/ProfileCard"
import { PushSettingsRow } from "../../components/notifications/PushSettingsRow"
import { ListRow } from "../../components/ui/ListRow"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { IconTile } from "../../components/ui/Tile"
import { CurrencySettingsRow } from "../../components/wallet/CurrencySettingsRow"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

export function SettingsScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { role, permissions } = useCurrentUser()

	return (
		<Screen title={t("family.settings.title")}>
			<ProfileCard />
			<VerifyEmailNotice />
			{role !== "staff" && <FamilySettingsSection />}
			{permissions.includes("admin") && (
				<RowGroup>
					<ListRow
						title={t("school.settings.title")}
						subtitle={t("school.settings.subtitle")}
						leading={<IconTile name="school" tone="violet" />}
						onPress={() => navigation.navigate("SchoolSettings")}
					/>
				</RowGroup>
			)}

			<SectionHeader title={t("family.settings.preferences")} />
			<RowGroup>
				<LanguageSettingsRow />
				{role !== "staff" && <CurrencySettingsRow />}
				<PushSettingsRow />
			</RowGroup>

			<AboutSection />

			<SectionHeader title={t("family.settings.account")} />
			<RowGroup>
				<ListRow
					title={t("auth.changePassword.title")}
					leading={<IconTile name="key" tone="gold" />}
					onPress={() => navigation.navigate("ChangePassword")}
				/>
				<ListRow
					title={t("auth.deleteAccount.title")}
					titleColor="red"
					leading={<IconTile name="trash" tone="red" />}
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</RowGroup>
			<SignOutButton />
		</Screen>
	)
}
