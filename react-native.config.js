module.exports = {
    dependencies: {
        // Its ML Kit pod cannot be built for today's simulators, and iOS reads barcodes without it.
        "react-native-vision-camera-barcode-scanner": {
            platforms: { ios: null },
        },
    },
};
