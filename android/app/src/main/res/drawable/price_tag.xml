<!-- Written by dev/phone/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M39 35 H53.3 A4 4 0 0 1 56.2 36.2 L74.2 54.2 A4 4 0 0 1 74.2 59.8 L59.8 74.2 A4 4 0 0 1 54.2 74.2 L36.2 56.2 A4 4 0 0 1 35 53.3 V39 A4 4 0 0 1 39 35 Z M40 43 A3 3 0 1 0 46 43 A3 3 0 1 0 40 43 Z M47.2 56.4 L49.5 54.1 L53.6 58.2 L61.6 50.2 L63.9 52.5 L53.6 62.8 Z" />
</vector>
