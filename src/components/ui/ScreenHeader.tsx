import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { IconButton } from "./IconButton"
import { Column, Row } from "./Layout"

type Props = { title?: ReactNode; actions?: ReactNode }

/** A pushed screen gets a back button and a centred title; a tab gets a large title. */
export function ScreenHeader({ title, actions }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const route = useRoute()
	const isPushed = useNavigationState((state) => state.type === "stack" && state.routes[0]?.key !== route.key)

	return (
		<Row style={styles.header}>
			{isPushed && (
				<IconButton
					icon="chevron-back"
					accessibilityLabel={t("common.back")}
					onPress={() => navigation.goBack()}
				/>
			)}
			<Column fill>
				{typeof title === "string" ? (
					<AppText
						role="heading"
						bold
						size={isPushed ? "subtitle" : "headline"}
						align={isPushed ? "center" : "start"}
						numberOfLines={2}
					>
						{title}
					</AppText>
				) : (
					title
				)}
			</Column>
			<Row gap="sm" justify="flex-end" style={isPushed && styles.actions}>
				{actions}
			</Row>
		</Row>
	)
}

const styles = StyleSheet.create({
	header: { minHeight: 60, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
	actions: { minWidth: theme.size.touchTarget },
})
