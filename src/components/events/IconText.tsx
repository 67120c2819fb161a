import type { ReactElement } from "react"
import type { ColorName } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Icon, type IconName } from "../ui/Icon"
import { Row } from "../ui/Layout"

type Props = { icon: IconName; text: string; color?: ColorName }

export function IconText({ icon, text, color = "textSecondary" }: Props): ReactElement {
	return (
		<Row gap="sm">
			<Icon name={icon} size={16} color={color} />
			<AppText size="small" color={color}>
				{text}
			</AppText>
		</Row>
	)
}
