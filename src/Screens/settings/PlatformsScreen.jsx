import {
    feesText,
    NO_PLATFORM,
    PLATFORM_PRESETS,
    PRESETS_AS_OF,
} from "@tagworth/rules/platforms";
import { foldText } from "@tagworth/rules/text";
import { useState } from "react";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useAccount } from "../../stores/account";
import { usePlatforms } from "../../stores/platforms";
import PlatformSheet from "./PlatformSheet";

const BLANK = {
    name: "",
    feePct: null,
    feeFixed: 0,
    feeMinimum: 0,
    shippingDefault: 0,
};

const PlatformsScreen = () => {
    const { currency, defaultPlatformId } = useAccount();
    const { data: platforms, error, refetch } = usePlatforms();
    const [sheet, setSheet] = useState({ platform: BLANK, visible: false });

    if (!platforms) {
        return (
            <Screen title="Platforms">
                <NotLoaded error={error} onRetry={refetch} />
            </Screen>
        );
    }

    const active = platforms.filter(platform => !platform.archived);
    const archived = platforms.filter(platform => platform.archived);
    const presets = PLATFORM_PRESETS.filter(
        preset =>
            !platforms.some(
                ({ name }) => foldText(name) === foldText(preset.name),
            ),
    );

    const open = platform => setSheet({ platform, visible: true });
    const rowOf = platform => (
        <LinkRow
            key={platform.name}
            title={platform.name}
            detail={feesText(platform, currency)}
            value={platform.id === defaultPlatformId && "Default"}
            onPress={() => open(platform)}
        />
    );

    return (
        <Screen title="Platforms">
            {!defaultPlatformId && (
                <Notice
                    message={`Until you have a default platform, scans assume ${NO_PLATFORM.feePct}% fees and no shipping.`}
                />
            )}
            {active.length > 0 && (
                <Group title="Where you sell">{active.map(rowOf)}</Group>
            )}
            {archived.length > 0 && (
                <Group title="Archived, with their past sales">
                    {archived.map(rowOf)}
                </Group>
            )}
            <Group title="Add a platform">
                {presets.map(rowOf)}
                <LinkRow
                    title="Somewhere else"
                    detail="Any name, with your own fees"
                    onPress={() => open(BLANK)}
                />
            </Group>
            <Text variant="caption" color="muted" align="center">
                {PRESETS_AS_OF}. Check them against your own account.
            </Text>
            <PlatformSheet
                {...sheet}
                onClose={() => setSheet({ ...sheet, visible: false })}
            />
        </Screen>
    );
};

export default PlatformsScreen;
