import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useState,
} from "react";
import { Image, StyleSheet, View } from "react-native";
import Pills from "../../../src/Components/Pills";
import { space } from "../../../src/Config/theme";
import wall from "../../samples/photos/blank-wall.jpg";
import canon from "../../samples/photos/canon-box.jpg";
import cassette from "../../samples/photos/cassette-barcode.jpg";
import pyrex from "../../samples/photos/pyrex-box.jpg";
import teapot from "../../samples/photos/teapot.jpg";
import wii from "../../samples/photos/wii-barcode.jpg";
import { gallery } from "./files";

const FRAME_MS = 50;
const OWN_FILE = "file";
const SAMPLES = [
    { value: canon, label: "Camera" },
    { value: pyrex, label: "Bowl" },
    { value: cassette, label: "Tape", barcode: "2000000000022" },
    { value: wii, label: "Game", barcode: "2000000000015" },
    { value: teapot, label: "Teapot" },
    { value: wall, label: "Wall" },
    { value: OWN_FILE, label: "File…" },
];

/** Points the "camera" at a sample photo or at a file. */
const Viewfinder = ({ ref, onBarcodes }) => {
    const [view, setView] = useState({ choice: canon, uri: canon });
    useImperativeHandle(ref, () => ({ capture: async () => view.uri }));

    // For the console and the browser tests: `holdUp({ barcode: "9780000000002" })`, with a `uri` if wanted.
    useEffect(() => {
        window.holdUp = item => setView({ choice: null, uri: wall, ...item });
    }, []);

    const readFrame = useEffectEvent(
        () => view.barcode && onBarcodes?.([view.barcode]),
    );
    useEffect(() => {
        const timer = setInterval(() => readFrame(), FRAME_MS);
        return () => clearInterval(timer);
    }, []);

    const choose = async choice => {
        const uri = choice === OWN_FILE ? await gallery.pickPhoto() : choice;
        const { barcode } = SAMPLES.find(({ value }) => value === choice);
        if (uri) setView({ choice, uri, barcode });
    };

    return (
        <View style={[StyleSheet.absoluteFill, styles.view]}>
            <Image source={{ uri: view.uri }} style={StyleSheet.absoluteFill} />
            <Pills
                label="Sample in view"
                options={SAMPLES}
                selected={view.choice}
                onSelect={choose}
            />
        </View>
    );
};

export const camera = {
    Viewfinder,
    // Open the preview with ?camera=denied or ?camera=missing to see those states.
    useAccess: () => ({
        status: new URLSearchParams(location.search).get("camera") ?? "granted",
        hasTorch: true,
    }),
};

const styles = StyleSheet.create({
    view: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
