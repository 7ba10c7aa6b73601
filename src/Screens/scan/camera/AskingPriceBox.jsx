import { StyleSheet } from "react-native";
import { useAccount } from "../../../stores/account";
import AmountBox from "../AmountBox";

const AskingPriceBox = field => (
    <AmountBox
        isDark
        label="Asking price"
        placeholder="Asking price"
        currency={useAccount().currency}
        style={styles.box}
        {...field}
    />
);

export default AskingPriceBox;

const styles = StyleSheet.create({ box: { flex: 1 } });
