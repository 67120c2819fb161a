import { isolateLeftToRight, joinDetails, type User } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { Linking } from "react-native"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"

type Props = { person: Pick<User, "name" | "email" | "phone">; relation?: string; leading?: ReactNode }

export function ContactRow({ person: { name, email, phone }, relation = "", leading }: Props): ReactElement {
	const { t } = useLocale()
	const lines = [email, phone].filter((line) => line !== null)
	return (
		<ListRow
			title={joinDetails(name, relation)}
			leading={leading}
			subtitle={lines.map((line) => (
				<AppText key={line} selectable size="small" color="textSecondary">
					{isolateLeftToRight(line)}
				</AppText>
			))}
			action={
				phone !== null && (
					<IconButton
						icon="call"
						variant="secondary"
						accessibilityLabel={t("school.contact.call", { name })}
						onPress={() => Linking.openURL(`tel:${phone}`)}
					/>
				)
			}
		/>
	)
}
