import { moneyText } from "@tagworth/rules/money";
import { isLocalSale } from "@tagworth/rules/platforms";
import {
    PARCEL_SIZES,
    parcelAmounts,
    POSTAGE_NAMES,
    postageFor,
    postageFormSchema,
    postageOfSize,
    postageSettings,
} from "@tagworth/rules/postage";
import { StyleSheet, View } from "react-native";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import Notice from "../../../Components/Notice";
import OptionRow from "../../../Components/OptionRow";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useAccount, useChangeSettings } from "../../../stores/account";
import { usePlatforms } from "../../../stores/platforms";
import AmountBox from "../AmountBox";

const EXAMPLES = {
    buyer: "Costs you nothing",
    light: "A shirt or a game",
    medium: "Shoes or a camera",
    heavy: "A skillet or a stereo",
};

/** Chooses what this item costs to post. The choice is kept for its kind, unless the user says otherwise. */
const PostageSheet = ({ visible, scan, judgement, onSave, onClose }) => {
    const account = useAccount();
    const changeSettings = useChangeSettings();
    const { currency, postageKind } = scan;
    const usual = usePlatforms(currency).data.find(
        ({ id }) => id === judgement.platform.id,
    );
    // With no usual shipping, the platform's postage is the same as the buyer paying.
    const hasUsual = usual?.shippingDefault > 0;
    const { size, amount } = postageFor(scan, account);

    const form = useForm({
        initialValues: {
            ...parcelAmounts(account, currency),
            ...(PARCEL_SIZES.includes(size) && { [size]: amount }),
            size: size === "platform" && !hasUsual ? "buyer" : size,
            remembers: true,
        },
        schema: postageFormSchema,
        async onSubmit(values) {
            await onSave(postageOfSize(values.size, values));
            if (values.remembers)
                await changeSettings(postageSettings(values, scan));
            onClose();
        },
    });
    const { remembers } = form.values;
    const rowOf = (value, detail) => (
        <SizeRow
            key={value}
            size={value}
            detail={detail}
            form={form}
            currency={currency}
        />
    );

    return (
        <FormSheet
            visible={visible}
            title="Shipping for this item"
            form={form}
            submitLabel="Save shipping"
            onClose={onClose}
        >
            {isLocalSale(judgement.platform) && (
                <Notice message="A local sale has no shipping. This counts on other platforms." />
            )}
            <View style={styles.sizes}>
                {hasUsual &&
                    rowOf(
                        "platform",
                        `${moneyText(usual.shippingDefault, currency)} on ${usual.name}`,
                    )}
                {Object.entries(EXAMPLES).map(([value, detail]) =>
                    rowOf(value, detail),
                )}
            </View>
            <OptionRow
                role="checkbox"
                isChecked={remembers}
                label={
                    postageKind
                        ? "Remember for this kind"
                        : "Remember these amounts"
                }
                detail={
                    postageKind &&
                    postageKind[0].toUpperCase() + postageKind.slice(1)
                }
                onPress={() => form.setFieldValue("remembers", !remembers)}
            />
        </FormSheet>
    );
};

export default PostageSheet;

const SizeRow = ({ size, detail, form, currency }) => {
    const isChosen = form.values.size === size;
    const amount = PARCEL_SIZES.includes(size) && fieldOf(form, size);

    return (
        <View>
            <View style={styles.line}>
                <OptionRow
                    isChecked={isChosen}
                    label={POSTAGE_NAMES[size]}
                    detail={detail}
                    style={styles.wide}
                    onPress={() => form.setFieldValue("size", size)}
                />
                {amount && (
                    <AmountBox
                        label={`${POSTAGE_NAMES[size]} shipping`}
                        currency={currency}
                        selectTextOnFocus
                        style={styles.amount}
                        {...amount}
                    />
                )}
            </View>
            {amount.error && (
                <Text variant="caption" color="loss" role="alert" align="right">
                    {amount.error}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    sizes: { gap: space.xs },
    line: { flexDirection: "row", alignItems: "center", gap: space.md },
    wide: { flex: 1 },
    amount: { width: 96 },
});
