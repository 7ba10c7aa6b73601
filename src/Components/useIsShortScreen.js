import { useWindowDimensions } from "react-native";

// An iPhone SE is 667 points tall, and the phones above it start near 800.
const SHORT_SCREEN = 700;

/** Whether the phone is so short that a screen must make room for its main content. */
export const useIsShortScreen = () =>
    useWindowDimensions().height < SHORT_SCREEN;
