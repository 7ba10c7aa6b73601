import { useNavigation } from "@react-navigation/native";
import { ITEMS } from "@tagworth/rules/items";
import { isEmpty } from "@tagworth/rules/records/values";
import { useState } from "react";
import Button from "../../Components/Button";
import ButtonPair from "../../Components/ButtonPair";
import Card from "../../Components/Card";
import ErrorNotice from "../../Components/ErrorNotice";
import Text from "../../Components/Text";
import { useToast } from "../../Config/contexts";
import { useNotice } from "../../stores/notices";
import { useSyncState } from "../../stores/records";
import { useToday } from "../../stores/today";
import { isLostPhoto, noticeRows, noticeText } from "./noticeText";
import ValueTable from "./ValueTable";

const HEADINGS = {
    soldTwice: "Sold twice",
    saleUndone: "Sale undone",
    alreadySold: "Already sold",
    deleted: "Deleted",
    brokenRule: "One field to check",
    refused: "Not saved",
    takenOver: "Replaced by an import",
    notRestored: "Couldn't be recovered",
};

// Putting back a listing's platform would credit the sale to it, and an expense would count twice.
const ONLY_DISMISSED = ["alreadySold", "takenOver"];

const NoticeCard = ({ notice }) => {
    const navigation = useNavigation();
    const toast = useToast();
    const today = useToday();
    const records = useSyncState(state => state.records);
    const subject = useNotice(notice);
    const [error, setError] = useState(null);

    const canPutBack =
        !ONLY_DISMISSED.includes(notice.reason) &&
        !isEmpty(notice.setAside) &&
        !isLostPhoto(notice, subject.kind);
    const putBack = () =>
        subject.putBack().then(() => toast("Put back."), setError);
    const dismiss = {
        label: "Dismiss",
        onPress: () => subject.dismiss().catch(setError),
    };

    return (
        <Card
            title={HEADINGS[notice.reason]}
            aside={
                subject.kind === ITEMS &&
                subject.record && (
                    <Button
                        label="View item"
                        variant="link"
                        onPress={() =>
                            navigation.navigate("Item", {
                                itemId: notice.recordId,
                            })
                        }
                    />
                )
            }
        >
            <Text>{noticeText(notice, subject, today)}</Text>
            <ValueTable rows={noticeRows(notice, subject, records, today)} />
            <ErrorNotice error={error} />
            {canPutBack ? (
                <ButtonPair
                    lesser={dismiss}
                    main={{ label: "Put it back", onPress: putBack }}
                />
            ) : (
                <Button variant="outline" {...dismiss} />
            )}
        </Card>
    );
};

export default NoticeCard;
