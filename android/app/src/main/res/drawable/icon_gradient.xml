<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/primary_dark"
        android:startColor="@color/primary_light" />
</shape>
