import { readFileSync } from "node:fs";
import { join } from "node:path";
import { useImperativeHandle } from "react";
import { Image, TextInput, View } from "react-native";
import { createFakeBilling } from "../../dev/billing";

/** The path of a drawn sample, such as "canon-box". */
export const samplePhoto = name =>
    join(__dirname, "../../dev/samples/photos", `${name}.jpg`);

/** Stand-ins for what `src/Device` gives on a phone. */
export function createDevice() {
    let token = null;
    const keptPhotos = new Map();
    const capture = jest.fn(async () => samplePhoto("canon-box"));

    const Viewfinder = ({ ref, isActive, onBarcodes }) => {
        useImperativeHandle(ref, () => ({ capture }));
        return (
            <View
                testID={isActive ? "running camera" : "stopped camera"}
                onBarcodes={onBarcodes}
            />
        );
    };

    return {
        apiUrl: process.env.TEST_API_URL,
        keptPhotos,
        billing: createFakeBilling(),
        camera: {
            Viewfinder,
            capture,
            useAccess: jest.fn(() => ({ status: "granted", hasTorch: true })),
        },
        clipboard: { copy: jest.fn() },
        haptics: { buzz: jest.fn() },
        gallery: {
            pickPhoto: jest.fn(async () => null),
            takePhoto: jest.fn(async () => null),
        },
        files: {
            pickCsv: jest.fn(async () => null),
            shareCsv: jest.fn(async () => {}),
            sharePdf: jest.fn(async () => {}),
            shareDownload: jest.fn(async () => {}),
        },
        passkeys: {
            isSupported: jest.fn(async () => false),
            create: jest.fn(),
            get: jest.fn(),
        },
        keychain: {
            read: async () => token,
            save: async saved => (token = saved),
            clear: async () => (token = null),
        },
        photoFolder: () => ({
            keep: async (id, uri) => keptPhotos.set(id, uri),
            uriOf: async id => keptPhotos.get(id) ?? null,
            uploadPart: async id =>
                new Blob([readFileSync(keptPhotos.get(id))], {
                    type: "image/jpeg",
                }),
            remove: async id => keptPhotos.delete(id),
            clear: async () => keptPhotos.clear(),
        }),
        RemoteImage: ({ uri }) => <Image source={{ uri }} />,
        DatePicker: ({ onPick }) => (
            <TextInput aria-label="Date" onChangeText={onPick} />
        ),
    };
}
