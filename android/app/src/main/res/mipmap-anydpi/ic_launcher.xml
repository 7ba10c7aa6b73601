<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_gradient" />
    <foreground android:drawable="@drawable/price_tag" />
    <monochrome android:drawable="@drawable/price_tag" />
</adaptive-icon>
