import { feesText } from "@tagworth/rules/platforms";

/** A ChoiceField's options for platforms. An archived one shows only while it is the chosen one. */
export function platformOptions(platforms, chosenId, currency) {
    return platforms
        .filter(platform => !platform.archived || platform.id === chosenId)
        .map(platform => ({
            value: platform.id,
            label: platform.name,
            detail: feesText(platform, currency),
        }));
}
