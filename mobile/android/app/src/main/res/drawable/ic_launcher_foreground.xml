<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="48" android:scaleX="0.58" android:scaleY="0.58">
        <path android:fillColor="#E3A85A" android:pathData="M68,31a9,9 0 1,0 18,0a9,9 0 1,0 -18,0" />
        <path android:fillColor="#A3BA8E" android:strokeColor="#A3BA8E" android:strokeWidth="4" android:strokeLineJoin="round"
            android:pathData="M12,84L44,26l17,30l9,-13l26,41z" />
        <path android:strokeColor="@color/icon_ground" android:strokeWidth="5" android:strokeLineCap="round"
            android:pathData="M55,88c-5,-7 -20,-7 -19,-14s15,-6 14,-13c-0.5,-3.5 -5,-5 -6,-9" />
    </group>
</vector>
