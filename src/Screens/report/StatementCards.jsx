import { moneyText } from "@tagworth/rules/money";
import {
    distanceSummary,
    expenseStatement,
    profitStatement,
    STOCK_NOTE,
    stockStatement,
} from "@tagworth/rules/statements";
import { countText } from "@tagworth/rules/text";
import { View } from "react-native";
import Card from "../../Components/Card";
import FigureRow from "../../Components/FigureRow";
import Statement from "../../Components/Statement";
import Text from "../../Components/Text";
import { factsText, unbroken } from "../../Components/wording";
import ShareReceiptsButton from "./ShareReceiptsButton";

const Note = ({ children }) => (
    <Text variant="caption" color="muted">
        {children}
    </Text>
);

const PlatformRow = ({ platform, currency }) => {
    const { fees, postage: shipping, refunds } = platform;
    const costs = Object.entries({ fees, shipping, refunds })
        .filter(([, cents]) => cents !== 0)
        .map(([name, cents]) =>
            unbroken(`${moneyText(cents, currency)} ${name}`),
        );
    return (
        <View>
            <FigureRow
                label={platform.name}
                labelColor="ink"
                variant="strong"
                value={moneyText(platform.revenue, currency)}
            />
            <Note>
                {factsText([
                    countText(platform.itemsSold, "sold", "sold"),
                    ...costs,
                ])}
            </Note>
        </View>
    );
};

const StatementCards = ({ report }) => {
    const { currency, platforms } = report;
    const distance = distanceSummary(report);

    return (
        <>
            <Card title="Profit and loss">
                <Statement
                    lines={profitStatement(report)}
                    currency={currency}
                    isProfit
                />
            </Card>
            {platforms.length > 0 && (
                <Card title="Sales by platform">
                    {platforms.map(platform => (
                        <PlatformRow
                            key={platform.id}
                            platform={platform}
                            currency={currency}
                        />
                    ))}
                </Card>
            )}
            <Card title="Stock">
                <Statement lines={stockStatement(report)} currency={currency} />
                <Note>{STOCK_NOTE}</Note>
            </Card>
            {report.expensesByCategory.length > 0 && (
                <Card title="Expenses by category">
                    <Statement
                        lines={expenseStatement(report)}
                        currency={currency}
                    />
                    {distance && <Note>{distance}</Note>}
                    <ShareReceiptsButton year={report.year} />
                </Card>
            )}
        </>
    );
};

export default StatementCards;
