import { buildTemplateDraft, CERTIFICATE_TEMPLATES, type CertificateDraft, type Emblem } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Field } from "../form/Field"
import { AppText } from "../ui/AppText"
import { ScrollRow } from "../ui/Chip"
import { Illustration } from "../ui/Illustration"
import { Touchable } from "../ui/Touchable"

type Props = { selectedEmblem: Emblem; onSelect: (draft: CertificateDraft) => void }

export function TemplatePicker({ selectedEmblem, onSelect }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<Field label={t("certificates.form.template")}>
			<ScrollRow>
				{CERTIFICATE_TEMPLATES.map((template) => {
					const isSelected = template.emblem === selectedEmblem
					return (
						<Touchable
							key={template.id}
							role="radio"
							aria-checked={isSelected}
							onPress={() => onSelect(buildTemplateDraft(template))}
							style={[styles.template, isSelected && styles.selected]}
						>
							<Illustration name={template.emblem} size={40} />
							<AppText bold size="caption" color={isSelected ? "pink" : "text"} align="center">
								{t(`certificates.templates.${template.id}.title`)}
							</AppText>
						</Touchable>
					)
				})}
			</ScrollRow>
		</Field>
	)
}

const styles = StyleSheet.create({
	template: {
		width: 100,
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingVertical: theme.spacing.md,
		paddingHorizontal: theme.spacing.xs,
		borderWidth: 2,
		borderColor: theme.colors.surface,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
})
