import { signOut } from "firebase/auth"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { theme } from "../../src/helpers/theme"
import type { FakeServices } from "../fakes/createFakeServices"
import { SEED_ACCOUNTS } from "../seed/accounts"
import { ControlGroup } from "./ControlGroup"
import { DismissalControls } from "./DismissalControls"
import { PurchasesControls } from "./PurchasesControls"
import { switchAccount } from "./switchAccount"

export function ControlPanel({ services }: { services: FakeServices }): ReactElement {
	const accountControls = Object.values(SEED_ACCOUNTS).map(({ id, name, description }) => ({
		label: `${name} (${description})`,
		onPress: () => switchAccount(services, id),
	}))
	return (
		<ScrollView contentContainerStyle={styles.panel}>
			<ControlGroup
				title="Seeded accounts (absent with --empty)"
				controls={[...accountControls, { label: "Sign out", onPress: () => signOut(services.auth) }]}
			/>
			<ControlGroup
				title="Network"
				controls={[
					{ label: "Go offline", onPress: () => services.networkMonitor.setConnected(false) },
					{ label: "Go online", onPress: () => services.networkMonitor.setConnected(true) },
				]}
			/>
			<ControlGroup
				title="School"
				controls={[
					{
						label: "Confirm pending enrollments",
						onPress: () => services.backend.invokeCallable("confirmPendingEnrollments", {}),
					},
				]}
			/>
			<PurchasesControls services={services} />
			<DismissalControls services={services} />
		</ScrollView>
	)
}

const styles = StyleSheet.create({ panel: { gap: theme.spacing.xl, padding: theme.spacing.lg } })
