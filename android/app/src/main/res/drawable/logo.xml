<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M25,69 V56 a29,29 0 0 1 58,0 V69 H78.5 V56 a24.5,24.5 0 0 0 -49,0 V69 Z M32,74.5 h11 v3 h-11 Z M48.5,74.5 h11 v3 h-11 Z M65,74.5 h11 v3 h-11 Z"/>
    <path android:fillColor="#00BFFF" android:fillType="evenOdd" android:pathData="M38,46 H66.5 a3,3 0 0 1 3,3 v0.5 a2,2 0 0 1 -2,2 H65 L68.4,57 L71.6,58 a2,2 0 0 1 1.4,1.9 V63.6 a1.4,1.4 0 0 1 -1.4,1.4 H69.8 a4.8,4.8 0 0 0 -9.6,0 H49.3 a4.8,4.8 0 0 0 -9.6,0 H37 a2,2 0 0 1 -2,-2 V49 a3,3 0 0 1 3,-3 Z M38.5,51 h8 v5.5 h-8 Z M49,51 h8 v5.5 h-8 Z M60,53 h3.6 l2.5,4.2 H60 Z M40.9,65.4 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M61.4,65.4 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z"/>
  </group>
</vector>
