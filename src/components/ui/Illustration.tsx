import type { IllustrationName } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { SvgXml } from "react-native-svg"
import { illustrations } from "../../helpers/illustrations"

type Props = { name: IllustrationName; size: number }

export const Illustration = memo(function Illustration({ name, size }: Props): ReactElement {
	const [{ body }] = illustrations[name]
	return <SvgXml aria-hidden xml={`<svg viewBox="0 0 32 32">${body}</svg>`} width={size} height={size} />
})
