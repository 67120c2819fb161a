import type { CertificateDraft } from "@najma/domain"
import { Fragment, type ReactElement } from "react"
import type { Control, FieldPath } from "react-hook-form"
import { StyleSheet } from "react-native"
import { useLocale } from "../../hooks/useLocale"
import { TextField } from "../form/TextField"
import { AppText } from "../ui/AppText"

type Props<Values extends CertificateDraft> = { control: Control<Values, unknown, Values> }

/** A certificate's title and citation, in the app's language first. */
export function WordingFields<Values extends CertificateDraft>({ control }: Props<Values>): ReactElement {
	const { t, language } = useLocale()
	const languages = language === "ar" ? (["ar", "en"] as const) : (["en", "ar"] as const)
	return (
		<>
			<AppText size="small" color="textSecondary">
				{t("certificates.form.languageHint")}
			</AppText>
			{languages.map((fieldLanguage) => (
				<Fragment key={fieldLanguage}>
					<TextField
						control={control}
						name={`title.${fieldLanguage}` as FieldPath<Values>}
						label={t(`certificates.form.title.${fieldLanguage}`)}
						style={styles[fieldLanguage]}
					/>
					<TextField
						multiline
						control={control}
						name={`citation.${fieldLanguage}` as FieldPath<Values>}
						label={t(`certificates.form.citation.${fieldLanguage}`)}
						style={styles[fieldLanguage]}
					/>
				</Fragment>
			))}
		</>
	)
}

const styles = StyleSheet.create({ en: { textAlign: "left" }, ar: { textAlign: "right" } })
