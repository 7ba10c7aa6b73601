import { photoIdOf } from "@tagworth/rules/scannedItems";
import {
    canAddPhoto,
    titleBeyondKindSchema,
    titleSchema,
} from "@tagworth/rules/scans";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Heading from "../../../Components/Heading";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useDiscardScan } from "../../../stores/scans";
import { kindText } from "../kindText";
import TitleSheet from "../TitleSheet";
import { useScanAnother } from "../useScanAnother";
import AddPhotoButton from "./AddPhotoButton";
import Candidates from "./Candidates";
import SearchNotice from "./SearchNotice";
import SuggestedTitle from "./SuggestedTitle";
import { useSearch } from "./useSearch";

function wordsFor({
    failure,
    barcode,
    sentBarcode,
    candidates,
    kind,
    suggestedTitle,
}) {
    if (failure === "error")
        return {
            heading: "We couldn't finish this scan",
            advice: "Something went wrong on our side.",
        };
    if (barcode && suggestedTitle)
        return {
            heading: "No sales under this barcode",
            advice: "Look it up on eBay, or search by the item's name.",
        };
    if (sentBarcode && !barcode && candidates.length > 0)
        return {
            heading: "Several items share this barcode",
            advice: "Choose yours, or photograph its cover.",
        };
    if (kind)
        return {
            heading: kindText(kind),
            advice: "Add its brand or model to see what it sells for.",
        };
    if (suggestedTitle)
        return {
            heading: "Here's what we could read",
            advice: "Check the title, and search for its sales.",
        };
    return {
        heading: "Couldn't recognise this item",
        advice: "Try a closer photo of its label or barcode, or type what it is.",
    };
}

const FailedScan = ({ scan }) => {
    const scanAnother = useScanAnother();
    const search = useSearch(scan);
    const discard = useDiscardScan(scan.id);
    const [isTyping, setIsTyping] = useState(false);
    const { heading, advice } = wordsFor(scan);
    const schema = scan.kind ? titleBeyondKindSchema(scan.kind) : titleSchema;

    const retake = () => {
        discard();
        scanAnother({
            askingPrice: scan.askingPrice,
            deep: scan.deep,
        });
    };

    return (
        <>
            <View style={styles.summary}>
                <Photo
                    photoId={photoIdOf(scan)}
                    size={scan.suggestedTitle ? 88 : 128}
                />
                <Heading variant="title" align="center">
                    {heading}
                </Heading>
                <Text color="muted" align="center">
                    {advice} You haven't been charged.
                </Text>
            </View>
            <SearchNotice
                search={search}
                showsProgress={!scan.suggestedTitle}
            />
            <Candidates scan={scan} search={search} />
            {scan.suggestedTitle ? (
                <SuggestedTitle scan={scan} schema={schema} search={search} />
            ) : (
                <Button
                    label={scan.kind ? "Add brand or model" : "Type a title"}
                    icon="type"
                    disabled={search.isRunning}
                    onPress={() => setIsTyping(true)}
                />
            )}
            {scan.nextPhoto && canAddPhoto(scan) && (
                <AddPhotoButton scan={scan} disabled={search.isRunning} />
            )}
            <Button
                label="Retake"
                icon="rotate-ccw"
                variant="link"
                disabled={search.isRunning}
                onPress={retake}
            />
            <TitleSheet
                visible={isTyping}
                startingTitle={scan.title ?? scan.kind ?? ""}
                schema={schema}
                hint={`Include the brand or model. ${search.costText}`}
                onSearch={search.byTitle}
                onClose={() => setIsTyping(false)}
            />
        </>
    );
};

export default FailedScan;

const styles = StyleSheet.create({
    summary: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
    },
});
