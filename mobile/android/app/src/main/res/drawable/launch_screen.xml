<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/amber" />
    <item
        android:drawable="@drawable/ic_launcher_foreground"
        android:width="200dp"
        android:height="200dp"
        android:gravity="center" />
</layer-list>
