import { useNavigation } from "@react-navigation/native";
import { presetEdits, presetsIn } from "@tagworth/rules/platforms";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import { toggled } from "../../Components/CheckRow";
import Pill from "../../Components/Pill";
import Text from "../../Components/Text";
import { useSync, useToast } from "../../Config/contexts";
import { space } from "../../Config/theme";
import { useAccount } from "../../stores/account";

/** Asks an account without platforms where it sells. The first one ticked becomes the default. */
const WhereYouSellCard = () => {
    const navigation = useNavigation();
    const toast = useToast();
    const { save } = useSync();
    const account = useAccount();
    const [names, setNames] = useState([]);
    const presets = presetsIn(account.currency);

    function addChosen() {
        const chosen = names.map(name =>
            presets.find(preset => preset.name === name),
        );
        save(presetEdits(chosen, [], account)).then(
            () =>
                toast(
                    `Scans now use ${names[0]}'s usual fees. Check them in Settings.`,
                ),
            error => toast(error.message),
        );
    }

    // A tick looks like an answer, so it counts for a user who goes straight on to scan.
    const onLeave = useEffectEvent(() => {
        if (names.length > 0) addChosen();
    });
    useEffect(
        () => navigation.addListener("blur", () => onLeave()),
        [navigation],
    );

    return (
        <Card title="Where do you sell?" style={styles.card}>
            <Text variant="caption" color="muted">
                Their fees go into every verdict.
            </Text>
            <View style={styles.pills}>
                {presets.map(({ name }) => (
                    <Pill
                        key={name}
                        role="checkbox"
                        label={name}
                        isChecked={names.includes(name)}
                        onPress={() =>
                            setNames(chosen => toggled(chosen, name))
                        }
                    />
                ))}
                <Pill
                    label="Other…"
                    onPress={() => navigation.navigate("Platforms")}
                />
            </View>
            {names.length > 0 && (
                <Button
                    label={
                        names.length > 1 ? "Save platforms" : "Save platform"
                    }
                    variant="outline"
                    style={styles.save}
                    onPress={addChosen}
                />
            )}
        </Card>
    );
};

export default WhereYouSellCard;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.md },
    save: { marginVertical: space.xs },
    pills: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
