import { useNavigation } from "@react-navigation/native";
import { CURRENCIES } from "@tagworth/rules/money";
import { useRef, useState } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import ChoiceSheet from "../../../Components/ChoiceSheet";
import FieldPair from "../../../Components/form/FieldPair";
import Input from "../../../Components/form/Input";
import { fieldBox } from "../../../Components/form/Labelled";
import { platformOptions } from "../../../Components/form/platformOptions";
import { MONEY, useTypedNumber } from "../../../Components/form/useTypedNumber";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { useAnnouncement } from "../../../Components/useAnnouncement";
import { fonts, space, TOUCH_TARGET } from "../../../Config/theme";
import { usePlatforms } from "../../../stores/platforms";

/** The asking price and the platform. Their labels sit inside them, to leave room for the sales. */
const DealFields = ({ price, platform, currency, onPlatform }) => {
    useAnnouncement(price.error);
    return (
        <>
            <FieldPair>
                <PriceBox currency={currency} {...price} />
                <PlatformBox
                    platform={platform}
                    currency={currency}
                    onChange={onPlatform}
                />
            </FieldPair>
            {price.error && (
                <Text variant="caption" color="loss" role="alert">
                    {price.error}
                </Text>
            )}
        </>
    );
};

export default DealFields;

const PriceBox = ({ currency, value, error, autoFocus, onChange, onBlur }) => {
    const input = useRef(null);
    const typing = useTypedNumber(MONEY, value, onChange);
    const [isFocused, setIsFocused] = useState(false);
    const leave = () => {
        setIsFocused(false);
        onBlur();
    };

    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => input.current.focus()}
            style={[fieldBox({ error, isFocused }), styles.box]}
        >
            <View style={styles.words}>
                <Text variant="caption" color="muted" aria-hidden>
                    Asking price
                </Text>
                <View style={styles.amount}>
                    <Text variant="strong" aria-hidden>
                        {CURRENCIES[currency].symbol}
                    </Text>
                    <Input
                        ref={input}
                        label="Asking price"
                        autoFocus={autoFocus}
                        style={styles.price}
                        onFocus={() => setIsFocused(true)}
                        onBlur={leave}
                        {...typing}
                    />
                </View>
            </View>
        </Pressable>
    );
};

const PlatformBox = ({ platform, currency, onChange }) => {
    const navigation = useNavigation();
    const { data: platforms } = usePlatforms(currency);
    const [isOpen, setIsOpen] = useState(false);
    const options = platformOptions(platforms, platform.id, currency);
    const box = [fieldBox({ isFocused: isOpen }), styles.box];
    const open = () => {
        Keyboard.dismiss();
        setIsOpen(true);
    };

    if (options.length === 0) {
        return (
            <Touchable
                style={box}
                onPress={() => navigation.navigate("Platforms")}
            >
                <Text variant="label" color="primary">
                    Add platform
                </Text>
            </Touchable>
        );
    }
    return (
        <>
            <Touchable
                aria-label={`Sell on: ${platform.name}`}
                aria-expanded={isOpen}
                style={box}
                onPress={open}
            >
                <View style={styles.words}>
                    <Text variant="caption" color="muted">
                        Sell on
                    </Text>
                    <Text variant="strong" numberOfLines={1}>
                        {platform.name}
                    </Text>
                </View>
                <Icon name="chevron-down" size={16} color="muted" />
            </Touchable>
            <ChoiceSheet
                visible={isOpen}
                title="Sell on"
                options={options}
                selected={platform.id}
                onSelect={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    box: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        gap: 0,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
    amount: { flexDirection: "row", alignItems: "center" },
    price: { paddingVertical: 0, fontFamily: fonts.semiBold, fontSize: 14 },
});
