<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/navy"/>
  <foreground android:drawable="@mipmap/mark"/>
  <monochrome android:drawable="@mipmap/mark"/>
</adaptive-icon>
