import { useLayoutEffect, useState } from "react";
import { Animated, Easing } from "react-native";

const SLIDE_MS = 220;

/** Slides its children in from `distance` to the left, each time that `cue` changes. */
const SlideIn = ({ distance, cue, style, children }) => {
    const [translateX] = useState(() => new Animated.Value(-distance));

    useLayoutEffect(() => {
        translateX.setValue(-distance);
        const slide = Animated.timing(translateX, {
            toValue: 0,
            duration: SLIDE_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        slide.start();
        return slide.stop;
    }, [translateX, distance, cue]);

    return (
        <Animated.View style={[style, { transform: [{ translateX }] }]}>
            {children}
        </Animated.View>
    );
};

export default SlideIn;
