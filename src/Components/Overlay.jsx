import { Platform } from "react-native";
import Modal from "react-native-modal";

// iOS takes a modal down after `onModalHide`. A picker or modal opened before that freezes the app.
const GONE_EVENT = Platform.OS === "ios" ? "onDismiss" : "onModalHide";

/** What sheets and dialogs share: the backdrop, every way of closing, and `onHidden`. */
const Overlay = ({ visible, title, onClose, onHidden, ...modal }) => (
    <Modal
        isVisible={visible}
        aria-label={title}
        backdropOpacity={0.5}
        backdropTransitionOutTiming={1}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        onAccessibilityEscape={onClose}
        {...{ [GONE_EVENT]: () => onHidden?.() }}
        {...modal}
    />
);

export default Overlay;
