<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <!-- Ties passkeys to the server. release.gradle makes the string from API_URL. -->
        <meta-data
            android:name="asset_statements"
            android:resource="@string/asset_statements" />
    </application>
</manifest>
