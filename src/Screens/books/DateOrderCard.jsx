import Card from "../../Components/Card";
import Pills from "../../Components/Pills";
import Text from "../../Components/Text";

const ORDERS = [
    { value: "month-first", label: "Month first" },
    { value: "day-first", label: "Day first" },
];

const DateOrderCard = ({ example, order, onChange }) => (
    <Card title="How are dates written?">
        <Text color="muted">{example} could be read either way round.</Text>
        <Pills
            label="Date order"
            options={ORDERS}
            selected={order ?? null}
            onSelect={onChange}
        />
    </Card>
);

export default DateOrderCard;
