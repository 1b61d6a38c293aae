<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="30.0"
        android:translateY="30.0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M11 44C25 44 37 52 45.5 66V90C36 83 24 79.5 11 79.5A3 3 0 0 1 8 76.5V47A3 3 0 0 1 11 44Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M85 44C71 44 59 52 50.5 66V90C60 83 72 79.5 85 79.5A3 3 0 0 0 88 76.5V47A3 3 0 0 0 85 44Z" />
        <path
            android:fillColor="#FFD54F"
            android:fillType="evenOdd"
            android:pathData="M48 6A19 19 0 0 1 67 25C67 37 55.5 47.5 48 56C40.5 47.5 29 37 29 25A19 19 0 0 1 48 6ZM48 17.5A7.5 7.5 0 0 0 48 32.5A7.5 7.5 0 0 0 48 17.5Z" />
    </group>
</vector>
