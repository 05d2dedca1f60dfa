<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <path android:fillColor="#FFFFFF" android:pathData="M6,78L38,20l17,30l9,-13l26,41z" />
</vector>
