import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"
import { useCurrentUser } from "../../hooks/useCurrentUser"

export function StaffHomeScreen(): ReactElement {
	return <Screen title={useCurrentUser().name}>{null}</Screen>
}
