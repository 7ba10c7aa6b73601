<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary" />
    <!-- The size at which the system's own launch screen draws it. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/price_tag"
        android:gravity="center" />
</layer-list>
