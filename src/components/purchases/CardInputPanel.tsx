import type { ReactElement, ReactNode } from "react"
import type { CardInput, CardInputMode } from "../../hooks/purchases/useCardInput"
import { useLocale } from "../../hooks/useLocale"
import { ErrorNotice } from "../ui/Notice"
import { SegmentedTabs } from "../ui/SegmentedTabs"
import { CardNumberForm } from "./CardNumberForm"
import { NfcPrompt } from "./NfcPrompt"

type Props = {
	cardInput: CardInput
	/** The content of the "name" tab, which is left out without it. */
	nameSearch?: ReactNode
}

export function CardInputPanel({ cardInput, nameSearch }: Props): ReactElement {
	const { t } = useLocale()
	const modes: CardInputMode[] = nameSearch ? ["nfc", "keyboard", "name"] : ["nfc", "keyboard"]
	return (
		<>
			<SegmentedTabs
				tabs={modes.map((value) => ({ value, label: t(`purchases.reader.modes.${value}`) }))}
				selectedValue={cardInput.mode}
				onSelect={cardInput.selectMode}
			/>
			<ErrorNotice error={cardInput.error} />
			{cardInput.mode === "nfc" && <NfcPrompt cardInput={cardInput} />}
			{cardInput.mode === "keyboard" && <CardNumberForm onSubmit={cardInput.submitCardNumber} />}
			{cardInput.mode === "name" && nameSearch}
		</>
	)
}
