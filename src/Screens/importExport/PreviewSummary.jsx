import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import Card from "../../Components/Card";
import FigureRow from "../../Components/FigureRow";
import { useAccount } from "../../stores/account";
import ColumnsCard from "./ColumnsCard";
import FileCard from "./FileCard";
import FlatCostCard from "./FlatCostCard";
import MoneyCard from "./MoneyCard";
import QuestionCard from "./QuestionCard";

const RESTOCK_OPTIONS = [
    { value: true, label: "Back in my stock" },
    { value: false, label: "Not returned to me" },
];

/** The file's money, and the choices that apply to all of it. Open questions come first. */
const PreviewSummary = ({ fileName, summary, choices, onChoose }) => {
    const { currency } = useAccount();
    const { questions, money, rows, columns, withoutCost, fullRefundCount } =
        summary;

    const cardFor = ({ code, choice, answer, ...question }) => (
        <QuestionCard
            key={code}
            {...question}
            answer={
                code === "choose_columns" ? answer : (choices[choice] ?? answer)
            }
            onAnswer={value => onChoose({ [choice]: value })}
        />
    );

    return (
        <>
            {questions.filter(({ answer }) => answer === null).map(cardFor)}
            {(rows.length > 0 || money.net !== 0) && (
                <MoneyCard
                    money={money}
                    lacksCosts={withoutCost > 0}
                    currency={currency}
                />
            )}
            <FileCard
                fileName={fileName}
                summary={summary}
                currency={currency}
            />
            {money.leftOut.length > 0 && (
                <Card title="Left out">
                    {money.leftOut.map(({ label, amount }, index) => (
                        <FigureRow
                            key={index}
                            label={label}
                            value={moneyText(amount, currency)}
                        />
                    ))}
                </Card>
            )}
            {questions.filter(({ answer }) => answer !== null).map(cardFor)}
            {columns && (
                <ColumnsCard
                    columns={columns}
                    chosen={choices.columns}
                    onChange={fields => onChoose({ columns: fields })}
                />
            )}
            {fullRefundCount > 0 && (
                <QuestionCard
                    title={`${countText(fullRefundCount, "item")} refunded in full`}
                    message="The sale and its refund both stay on record."
                    options={RESTOCK_OPTIONS}
                    answer={choices.restock ?? true}
                    onAnswer={restock => onChoose({ restock })}
                />
            )}
            {withoutCost > 0 && (
                <FlatCostCard
                    count={withoutCost}
                    flatCost={choices.flatCost}
                    onChange={flatCost => onChoose({ flatCost })}
                />
            )}
        </>
    );
};

export default PreviewSummary;
