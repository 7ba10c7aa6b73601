@font-face {
    font-family: "Poppins-Regular";
    src: url("@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf");
}
@font-face {
    font-family: "Poppins-Medium";
    src: url("@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf");
}
@font-face {
    font-family: "Poppins-SemiBold";
    src: url("@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf");
}
@font-face {
    font-family: "Poppins-Bold";
    src: url("@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf");
}
@font-face {
    font-family: "Feather";
    src: url("@react-native-vector-icons/feather/fonts/Feather.ttf");
}

html {
    height: 100%;
    background: #dfe3e8;
}

/* The transform makes the body the frame of fixed elements, which keeps sheets inside the phone. */
body {
    max-width: 430px;
    height: 100%;
    margin: 0 auto;
    overflow: clip;
    transform: translateZ(0);
    clip-path: inset(0);
}

#phone {
    display: flex;
    height: 100%;
    overflow: clip;
}
