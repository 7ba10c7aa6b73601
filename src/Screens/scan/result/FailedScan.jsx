import { useNavigation } from "@react-navigation/native";
import { titleBeyondKindSchema, titleSchema } from "@tagworth/rules/scans";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDiscardScan } from "../../../Api/scans";
import Button from "../../../Components/Button";
import Heading from "../../../Components/Heading";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { kindText } from "../kindText";
import TitleSheet from "../TitleSheet";
import Candidates from "./Candidates";
import DiscardButton from "./DiscardButton";
import RetitleNotice from "./RetitleNotice";
import { useDiscardAndLeave } from "./useDiscardAndLeave";
import { useRetitle } from "./useRetitle";

function wordsFor({ failure, kind }) {
    if (failure === "error")
        return {
            heading: "We couldn't finish this scan",
            advice: "Something went wrong on our side.",
        };
    if (kind)
        return {
            heading: kindText(kind),
            advice: "Add its brand or model to see what it sells for.",
        };
    return {
        heading: "Couldn't recognise this item",
        advice: "Try a closer photo of its label or barcode, or type what it is.",
    };
}

const FailedScan = ({ scan }) => {
    const navigation = useNavigation();
    const retitle = useRetitle(scan.id);
    const discard = useDiscardScan(scan.id);
    const discardAndLeave = useDiscardAndLeave(scan.id);
    const [isTyping, setIsTyping] = useState(false);
    const { heading, advice } = wordsFor(scan);

    const retake = () => {
        discard.mutate();
        navigation.replace("Camera", {
            askingPrice: scan.askingPrice,
            deep: scan.deep,
        });
    };

    return (
        <>
            <View style={styles.summary}>
                <Photo photoId={scan.photoIds[0]} size={128} />
                <Heading variant="title" align="center">
                    {heading}
                </Heading>
                <Text color="muted" align="center">
                    {advice} You haven't been charged.
                </Text>
            </View>
            <RetitleNotice retitle={retitle} />
            {scan.candidates.length > 0 && (
                <Candidates
                    heading="Is it one of these?"
                    hint="Choosing one uses a scan."
                    titles={scan.candidates}
                    retitle={retitle}
                />
            )}
            <Button
                label={scan.kind ? "Add brand or model" : "Type a title"}
                icon="type"
                disabled={retitle.isSearching}
                onPress={() => setIsTyping(true)}
            />
            <Button
                label="Retake"
                icon="camera"
                variant="outline"
                disabled={retitle.isSearching}
                onPress={retake}
            />
            <DiscardButton
                variant="dangerLink"
                message="It hasn't been charged."
                {...discardAndLeave}
            />
            <TitleSheet
                visible={isTyping}
                startingTitle={scan.title ?? scan.kind ?? ""}
                schema={
                    scan.kind ? titleBeyondKindSchema(scan.kind) : titleSchema
                }
                hint="Include the brand or model. Searching uses a scan."
                onSearch={retitle.search}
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
