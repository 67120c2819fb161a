import { type Child, getFirstName } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"

type Props = { groupId: string; siblings: Child[] }

export function AddSiblingButton({ groupId, siblings }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const [isSheetVisible, setIsSheetVisible] = useState(false)

	async function addSibling({ id, name }: Child): Promise<void> {
		await callFunction("addPickupSibling", { groupId, childId: id })
		setIsSheetVisible(false)
		showSuccessToast(t("dismissal.sibling.added", { name: getFirstName(name) }))
	}

	return (
		<>
			<Button
				label={t("dismissal.sibling.add")}
				icon="add"
				variant="secondary"
				size="small"
				onPress={() => setIsSheetVisible(true)}
			/>
			<Sheet
				isVisible={isSheetVisible}
				onClose={() => setIsSheetVisible(false)}
				title={t("dismissal.sibling.add")}
				message={t("dismissal.sibling.message")}
			>
				<RowGroup variant="muted">
					{siblings.map((sibling) => (
						<ListRow
							key={sibling.id}
							leading={<Avatar person={sibling} size={48} />}
							title={sibling.name}
							subtitle={t("common.grade", { grade: sibling.grade })}
							action={
								<Button
									label={t("common.add")}
									accessibilityLabel={t("dismissal.sibling.addNamed", { name: sibling.name })}
									size="small"
									requiresNetwork
									onPress={() => addSibling(sibling)}
								/>
							}
						/>
					))}
				</RowGroup>
			</Sheet>
		</>
	)
}
