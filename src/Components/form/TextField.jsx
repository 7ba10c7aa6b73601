import { useState } from "react";
import { View } from "react-native";
import Icon from "../Icon";
import Text from "../Text";
import Input from "./Input";
import Labelled, { fieldBox } from "./Labelled";

const TextField = ({
    label,
    hint,
    error,
    icon,
    prefix,
    suffix,
    style,
    onBlur,
    ...input
}) => {
    const [isFocused, setIsFocused] = useState(false);

    const leave = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <Labelled label={label} hint={hint} error={error} style={style}>
            <View style={fieldBox({ error, isFocused })}>
                {icon && <Icon name={icon} size={18} color="muted" />}
                {prefix && (
                    <Text variant="input" color="muted" aria-hidden>
                        {prefix}
                    </Text>
                )}
                <Input
                    label={label}
                    onFocus={() => setIsFocused(true)}
                    onBlur={leave}
                    {...input}
                />
                {suffix && (
                    <Text variant="input" color="muted" aria-hidden>
                        {suffix}
                    </Text>
                )}
            </View>
        </Labelled>
    );
};

export default TextField;
