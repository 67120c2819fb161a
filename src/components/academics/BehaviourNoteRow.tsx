import { BEHAVIOUR_PRESETS, type BehaviourNote, joinDetails } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { IconButton } from "../ui/IconButton"
import { Column } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { BEHAVIOUR_STYLES } from "./behaviourStyles"

type Props = {
	note: BehaviourNote
	timeZone: string
	onPress?: () => void
	onDelete?: (noteId: string) => void
}

export const BehaviourNoteRow = memo(function BehaviourNoteRow({
	note,
	timeZone,
	onPress,
	onDelete,
}: Props): ReactElement {
	const { t } = useLocale()
	const { formatDay } = useDateFormat(timeZone)
	const { kind, presetId, text, staffName, date } = note
	const { tone, illustration } = BEHAVIOUR_STYLES[kind]
	const title = t(presetId ? `academics.presets.${presetId}` : `academics.behaviour.${kind}`)

	return (
		<ListRow
			title={title}
			leading={
				<IllustrationTile
					name={presetId ? BEHAVIOUR_PRESETS[presetId].illustration : illustration}
					tone={tone}
				/>
			}
			subtitle={
				<Column gap="xs" align="flex-start" style={styles.details}>
					{text !== "" && (
						<AppText size="small" numberOfLines={onPress ? 2 : undefined}>
							{text}
						</AppText>
					)}
					<AppText size="small" color="textSecondary">
						{joinDetails(formatDay(date), staffName)}
					</AppText>
					{kind === "concern" && presetId !== null && (
						<Pill tone={tone} icon="flag" label={t("academics.behaviour.concern")} />
					)}
				</Column>
			}
			action={
				onDelete && (
					<IconButton
						icon="trash-outline"
						variant="muted"
						accessibilityLabel={t("academics.behaviour.delete", { title })}
						onPress={() => onDelete(note.id)}
					/>
				)
			}
			onPress={onPress}
		/>
	)
})

const styles = StyleSheet.create({ details: { alignSelf: "stretch" } })
