import { encodeHandoverQr, formatCode } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import QRCode from "react-qr-code"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Sheet } from "../ui/Sheet"

type Props = { groupId: string; handoverCode: string }

// What the gutters, the card's padding and the digits take of the window's width.
const RESERVED_WIDTH = 252
const MAX_INLINE_QR_SIZE = 96
const ENLARGED_QR_SIZE = 240

export function HandoverCodeCard({ groupId, handoverCode }: Props): ReactElement {
	const { t } = useLocale()
	const [isEnlarged, setIsEnlarged] = useState(false)
	const inlineQrSize = Math.min(useWindowDimensions().width - RESERVED_WIDTH, MAX_INLINE_QR_SIZE)
	const qrProps = {
		value: encodeHandoverQr({ groupId, handoverCode }),
		fgColor: theme.colors.text,
	}

	return (
		<>
			<HeroCard
				aria-label={t("dismissal.code.spoken", { digits: [...handoverCode].join(" ") })}
				accessibilityHint={t("dismissal.code.enlarge")}
				onPress={() => setIsEnlarged(true)}
			>
				<Row gap="sm">
					<Column fill>
						<AppText size="small" color="textInverseSecondary">
							{t("dismissal.code.show")}
						</AppText>
						<AppText bold size="display" color="textInverse" allowFontScaling={false}>
							{formatCode(handoverCode)}
						</AppText>
					</Column>
					<View style={styles.qrFrame}>
						<QRCode {...qrProps} size={inlineQrSize} />
					</View>
				</Row>
			</HeroCard>
			<Sheet isVisible={isEnlarged} onClose={() => setIsEnlarged(false)} title={t("dismissal.code.show")}>
				<Column align="center" gap="lg" style={styles.enlarged}>
					<QRCode {...qrProps} size={ENLARGED_QR_SIZE} />
					<AppText bold size="display" align="center">
						{formatCode(handoverCode)}
					</AppText>
				</Column>
				<Button label={t("common.done")} variant="secondary" onPress={() => setIsEnlarged(false)} />
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create({
	qrFrame: {
		padding: theme.spacing.sm,
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surface,
	},
	enlarged: { paddingTop: theme.spacing.md },
})
