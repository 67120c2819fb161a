import { countAttendedStudents, formatDate, type RosterEntry } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"
import { describeRoster } from "./describeRoster"

type Props = { grade: string; date: string; roster: RosterEntry[] }

export function AttendanceHero({ grade, date, roster }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const isTaken = countAttendedStudents(roster) !== null

	return (
		<HeroCard>
			<Row>
				<IllustrationTile name={isTaken ? "checkMarkButton" : "clipboard"} />
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{formatDate(date, language, "weekdayDayMonth")}
					</AppText>
					<AppText bold size="title" color="textInverse">
						{describeRoster(roster, t)}
					</AppText>
				</Column>
			</Row>
			<Button
				label={t(isTaken ? "academics.attendance.review" : "academics.attendance.take")}
				variant="surface"
				size="small"
				onPress={() => navigation.navigate("Attendance", { grade, date })}
			/>
		</HeroCard>
	)
}
