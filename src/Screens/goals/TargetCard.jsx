import Card from "../../Components/Card";
import Figures from "../../Components/Figures";
import { STANDING_TAGS } from "../../Components/GoalHistory";
import ProgressBar from "../../Components/ProgressBar";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";

/** One of this month's targets: how far it has come, what is left and the pace that needs. */
const TargetCard = ({ texts, progress, currency }) => (
    <Card
        title={`${texts.name} goal`}
        aside={<Tag {...STANDING_TAGS[progress.standing]} />}
    >
        <Text variant="title" color={progress.achieved < 0 ? "loss" : "ink"}>
            {texts.achieved(progress, currency)}
        </Text>
        <ProgressBar
            label={`${texts.name} goal`}
            share={progress.percent / 100}
        />
        {progress.left > 0 && (
            <Figures
                figures={[
                    {
                        label: "To go",
                        value: texts.left(progress, currency),
                    },
                    {
                        label: "Pace needed",
                        value: texts.pace(progress, currency),
                    },
                ]}
            />
        )}
    </Card>
);

export default TargetCard;
