import { countText } from "@tagworth/rules/text";
import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import ColumnsCard from "./ColumnsCard";
import DateOrderCard from "./DateOrderCard";
import FileHeading from "./FileHeading";
import FlatCostCard from "./FlatCostCard";

/** What the file is, and the choices that apply to all of it. */
const PreviewSummary = ({ fileName, summary, choices, onChoose }) => {
    const {
        layout,
        question,
        estimatedFees,
        newPlatforms,
        columns,
        doubtfulDate,
        withoutCost,
    } = summary;
    const undated = summary.rows.filter(row => row.needsSoldDate).length;
    return (
        <>
            <Card>
                <FileHeading
                    icon="file-text"
                    title={layout}
                    detail={fileName}
                />
                {question?.code === "choose_columns" && (
                    <Notice tone="caution" message={question.message} />
                )}
                {undated > 0 && (
                    <Notice
                        tone="caution"
                        message={`${countText(undated, "sale")} will be left out for lack of a date. Choose dates under Skip, below.`}
                    />
                )}
                {estimatedFees > 0 && (
                    <Notice
                        tone="caution"
                        message={`This file has no fees, so they are estimated for ${countText(estimatedFees, "sale")} from the platform's rates.`}
                    />
                )}
                {newPlatforms.length > 0 && (
                    <Notice
                        message={`New to your platforms: ${newPlatforms.join(", ")}.`}
                    />
                )}
            </Card>
            {doubtfulDate && (
                <DateOrderCard
                    example={doubtfulDate}
                    order={choices.dateOrder}
                    onChange={dateOrder => onChoose({ dateOrder })}
                />
            )}
            {columns && (
                <ColumnsCard
                    columns={columns}
                    chosen={choices.columns}
                    onChange={fields => onChoose({ columns: fields })}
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
