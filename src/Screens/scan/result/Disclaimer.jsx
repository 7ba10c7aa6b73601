import Text from "../../../Components/Text";

const Disclaimer = () => (
    <Text
        variant="caption"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.3}
    >
        Figures are estimates, not financial advice.
    </Text>
);

export default Disclaimer;
