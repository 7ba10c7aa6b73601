import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useServices, useToast } from "../../Config/contexts";
import { colors, radius, space } from "../../Config/theme";
import ActionSheet from "../ActionSheet";
import Icon from "../Icon";
import Photo from "../Photo";
import Text from "../Text";
import Touchable from "../Touchable";
import { usePhotoKeeper } from "./usePhotoKeeper";

const SIZE = 80;

/** Its value is a photo's id, or null. */
const PhotoField = ({ noun = "photo", value, onChange }) => {
    const { gallery } = useServices();
    const toast = useToast();
    const keepPhoto = usePhotoKeeper();
    const [isOpen, setIsOpen] = useState(false);

    const getPhotoFrom = source => async () => {
        try {
            const uri = await source();
            if (uri) onChange(await keepPhoto(uri));
        } catch (error) {
            toast(error.message);
        }
    };

    const sources = [
        {
            icon: "camera",
            title: "Take a photo",
            onPress: getPhotoFrom(gallery.takePhoto),
        },
        {
            icon: "image",
            title: "Pick from gallery",
            onPress: getPhotoFrom(gallery.pickPhoto),
        },
    ];
    const removal = {
        icon: "trash-2",
        tone: "loss",
        title: "Remove photo",
        onPress: () => onChange(null),
    };

    return (
        <View>
            <Touchable
                aria-label={value ? `View or change ${noun}` : `Add ${noun}`}
                style={!value && styles.empty}
                onPress={() => {
                    Keyboard.dismiss();
                    setIsOpen(true);
                }}
            >
                {value ? (
                    <Photo photoId={value} size={SIZE} />
                ) : (
                    <>
                        <Icon name="camera" color="primaryDark" />
                        <Text variant="caption" color="primaryDark">
                            Add {noun}
                        </Text>
                    </>
                )}
            </Touchable>
            <ActionSheet
                visible={isOpen}
                title="Photo"
                actions={value ? [...sources, removal] : sources}
                onClose={() => setIsOpen(false)}
            >
                {value && (
                    <Photo
                        photoId={value}
                        size="100%"
                        isFullSize
                        style={styles.large}
                    />
                )}
            </ActionSheet>
        </View>
    );
};

export default PhotoField;

const styles = StyleSheet.create({
    empty: {
        minWidth: SIZE,
        minHeight: SIZE,
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        padding: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.primaryTint,
    },
    large: { height: "auto", aspectRatio: 3 / 4 },
});
