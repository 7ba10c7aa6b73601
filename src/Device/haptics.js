import { triggerPattern } from "react-native-haptic-feedback";

const pulse = (time, duration, sharpness) => ({
    type: "continuous",
    intensity: 1,
    time,
    duration,
    sharpness,
});

// They differ in rhythm, since many Android phones cannot vary a buzz's strength.
const PATTERNS = {
    BUY: [pulse(0, 60, 1), pulse(120, 60, 1), pulse(240, 60, 1)],
    WAIT: [pulse(0, 120, 0.5), pulse(360, 120, 0.5)],
    PASS: [pulse(0, 400, 0.1)],
    NONE: [pulse(0, 40, 1)],
};

export const haptics = { buzz: outcome => triggerPattern(PATTERNS[outcome]) };
