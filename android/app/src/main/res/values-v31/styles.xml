<resources>
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/brand_background</item>
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo</item>
  </style>
</resources>
