import { hasErrorCode } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { Linking, Platform } from "react-native"
import { useLocale } from "../../../hooks/useLocale"
import { useServices } from "../../../hooks/useServices"
import { TextField } from "../../form/TextField"
import { AppText } from "../../ui/AppText"
import { Button } from "../../ui/Button"
import { EmptyState } from "../../ui/EmptyState"
import { Grid } from "../../ui/Grid"
import { ErrorNotice } from "../../ui/Notice"
import type { SchoolFieldsProps } from "./schoolForm"

const AXES = [
	{ axis: "latitude", example: "24.7136" },
	{ axis: "longitude", example: "46.6753" },
] as const

// The decimal pad has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"

// About one metre.
const COORDINATE_DECIMAL_COUNT = 5

export function LocationFields({ form }: SchoolFieldsProps): ReactElement {
	const { t } = useLocale()
	const { locationProvider } = useServices()
	const [positionError, setPositionError] = useState<unknown>(null)

	async function fillCurrentPosition(): Promise<void> {
		setPositionError(null)
		const position = await locationProvider.getCurrentPosition().catch(setPositionError)
		if (!position) return
		for (const { axis } of AXES) {
			const text = position[axis].toFixed(COORDINATE_DECIMAL_COUNT)
			form.setValue(`location.${axis}`, text, { shouldDirty: true, shouldValidate: true })
		}
	}

	return (
		<>
			<EmptyState
				isCompact
				illustration="roundPushpin"
				title={t("school.fields.positionTitle")}
				message={t("school.fields.positionMessage")}
				action={{ label: t("school.fields.usePosition"), icon: "locate", onPress: fillCurrentPosition }}
			/>
			<ErrorNotice error={positionError} />
			{hasErrorCode(positionError, "location-denied") && (
				<Button
					label={t("common.openSettings")}
					variant="surface"
					size="small"
					onPress={() => Linking.openSettings()}
				/>
			)}
			<AppText size="small" color="textSecondary">
				{t("school.fields.typeCoordinates")}
			</AppText>
			<Grid columnCount={2}>
				{AXES.map(({ axis, example }) => (
					<TextField
						key={axis}
						control={form.control}
						name={`location.${axis}`}
						label={t(`school.fields.${axis}`)}
						kind="decimal"
						keyboardType={SIGNED_NUMBER_KEYBOARD}
						hint={t("school.fields.example", { example })}
					/>
				))}
			</Grid>
		</>
	)
}
