// Every colour pair here meets WCAG AA. LOOK.md says where each token is used.
export const colors = {
    primary: "#1565C0",
    primaryDark: "#0D47A1",
    primaryLight: "#1976D2",
    primarySoft: "#90CAF9",
    primaryTint: "#E3F2FD",
    primaryTrack: "#BBDEFB",
    highlight: "#FFD54F",

    page: "#F5F5F5",
    surface: "#FFFFFF",
    fill: "#E9EBED",
    divider: "#E0E0E0",
    border: "#8A8A8A",

    ink: "#212121",
    muted: "#616161",
    inverse: "#FFFFFF",
    inverseFaint: "rgba(255, 255, 255, 0.28)",

    gain: "#1B5E20",
    gainTint: "#E8F5E9",
    caution: "#92400E",
    cautionTint: "#FEF3C7",
    loss: "#C62828",
    lossTint: "#FFEBEE",

    night: "#111111",
    nightRaised: "#262626",
    nightMuted: "#CFCFCF",
};

/** Text and background pairs, for tags and notices. */
export const tones = {
    neutral: { ink: colors.ink, tint: colors.fill },
    info: { ink: colors.primaryDark, tint: colors.primaryTint },
    gain: { ink: colors.gain, tint: colors.gainTint },
    caution: { ink: colors.caution, tint: colors.cautionTint },
    loss: { ink: colors.loss, tint: colors.lossTint },
    header: { ink: colors.inverse, tint: colors.primaryDark },
    night: { ink: colors.inverse, tint: colors.nightRaised },
};

/** Where revenue went, in Analytics. They only decorate: each stands beside its name and amount. */
export const swatches = {
    cost: colors.primaryDark,
    fees: "#2196F3",
    shipping: colors.primarySoft,
    refunds: "#E57373",
    expenses: "#FFB300",
    lost: "#8D6E63",
    leftOut: "#BDBDBD",
    profit: "#43A047",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 44;

// One file a weight: Android cannot pick a weight from a custom family.
export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const textStyles = {
    display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
    headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
    title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
    heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
    input: {
        fontFamily: fonts.regular,
        fontSize: 16,
        includeFontPadding: false,
    },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
    strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
};

export const lift = {
    card: "0 1px 3px rgba(0, 0, 0, 0.14)",
    floating: "0 4px 10px rgba(0, 0, 0, 0.28)",
};
