import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { FormHeading } from "../../components/auth/FormHeading"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { Button } from "../../components/ui/Button"
import { Column, Row } from "../../components/ui/Layout"
import { Logo } from "../../components/ui/Logo"
import { OrbitIllustration } from "../../components/ui/OrbitIllustration"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"

const SHORT_WINDOW_HEIGHT = 780

export function WelcomeScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const illustrationSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 190 : 320

	const footer = (
		<>
			<Button
				label={t("auth.welcome.createAccount")}
				onPress={() => navigation.navigate("SignUp", { role: "parent" })}
			/>
			<Button
				label={t("auth.welcome.child")}
				variant="surface"
				onPress={() => navigation.navigate("ChildSignIn")}
			/>
			<Row wrap gap="xs" justify="space-between">
				<Button
					label={t("auth.signIn.submit")}
					variant="link"
					size="small"
					onPress={() => navigation.navigate("SignIn")}
				/>
				<Button
					label={t("auth.welcome.staff")}
					variant="link"
					size="small"
					onPress={() => navigation.navigate("SignUp", { role: "staff" })}
				/>
			</Row>
		</>
	)

	return (
		<Screen
			title={t("common.appName")}
			headerActions={<LanguageButton />}
			footer={footer}
			offlineMessage={t("common.offline.needsConnection")}
		>
			<Column align="center" justify="center" gap="md" style={styles.content}>
				<OrbitIllustration
					size={illustrationSize}
					satellites={["trophy", "books", "automobile", "sandwich", "wrappedGift"]}
				>
					<Logo size={illustrationSize * 0.36} />
				</OrbitIllustration>
				<FormHeading title={t("auth.welcome.title")} message={t("auth.welcome.message")} align="center" />
			</Column>
		</Screen>
	)
}

const styles = StyleSheet.create({ content: { flexGrow: 1, maxWidth: 320, alignSelf: "center" } })
