import { useEffect, useRef } from "react";
import { View } from "react-native";

/** React Native's own mock never calls `onDismiss`, which iOS does once a modal has gone. */
const Modal = ({ visible, onDismiss, ...props }) => {
    const wasVisible = useRef(visible);
    useEffect(() => {
        if (wasVisible.current && !visible) onDismiss?.();
        wasVisible.current = visible;
    });
    return visible ? <View {...props} /> : null;
};

export default Modal;
