import { bestPlatform } from "@tagworth/rules/analytics";
import { useState } from "react";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import { optionsOf } from "../../Components/form/optionsOf";
import Segments from "../../Components/Segments";
import ShortList from "../../Components/ShortList";
import GroupRow from "./GroupRow";
import TypicalSale from "./TypicalSale";

const FIRST_ROWS = 3;
const BREAKDOWNS = {
    platforms: "Platform",
    categories: "Category",
    sources: "Source",
};

/** A period's profit by platform, by category or by source. */
const BreakdownCard = ({ report, currency }) => {
    const [breakdown, setBreakdown] = useState("platforms");
    const groups = report[breakdown];

    if (groups.length === 0) {
        return (
            <Card>
                <EmptyState
                    icon="tag"
                    title="No sales in this period"
                    message="Mark an item sold to see which platforms, categories and sources pay best."
                />
            </Card>
        );
    }

    const title = `Profit by ${BREAKDOWNS[breakdown].toLowerCase()}`;
    const best = bestPlatform(report.platforms);
    const largest = groups.reduce(
        (most, group) => Math.max(most, Math.abs(group.profit)),
        1,
    );

    return (
        <Card title={title}>
            <Segments
                label="Show profit by"
                options={optionsOf(BREAKDOWNS)}
                selected={breakdown}
                onSelect={setBreakdown}
            />
            <ShortList
                key={breakdown}
                rows={groups}
                count={FIRST_ROWS}
                label={title}
                renderRow={group => (
                    <GroupRow
                        key={group.key ?? ""}
                        group={group}
                        share={Math.abs(group.profit) / largest}
                        isBest={group === best}
                        currency={currency}
                    />
                )}
            />
            <TypicalSale
                totals={report.totals}
                speed={report.speed}
                currency={currency}
            />
        </Card>
    );
};

export default BreakdownCard;
