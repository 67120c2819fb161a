import type { IllustrationName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { illustrations } from "../../helpers/illustrations"
import { theme, type Tone } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Illustration } from "./Illustration"
import { Column } from "./Layout"

function Tile({ tone, size, children }: { tone: Tone; size: number; children: ReactNode }): ReactElement {
	const tileStyle = {
		width: size,
		height: size,
		borderRadius: size * 0.32,
		backgroundColor: theme.tones[tone].fill,
	}
	return (
		<Column align="center" justify="center" style={tileStyle}>
			{children}
		</Column>
	)
}

export function IllustrationTile({
	name,
	size = 48,
	tone,
}: {
	name: IllustrationName
	size?: number
	tone?: Tone
}): ReactElement {
	const [, defaultTone] = illustrations[name]
	return (
		<Tile tone={tone ?? defaultTone} size={size}>
			<Illustration name={name} size={Math.round(size * 0.62)} />
		</Tile>
	)
}

export function IconTile({
	name,
	tone,
	size = 40,
}: {
	name: IconName
	tone: Tone
	size?: number
}): ReactElement {
	return (
		<Tile tone={tone} size={size}>
			<Icon name={name} color={tone} size={size / 2} />
		</Tile>
	)
}
