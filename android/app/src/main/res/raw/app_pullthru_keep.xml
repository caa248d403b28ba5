<!-- Libraries look these resources up by name, which resource shrinking cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@font/car_icons,@drawable/notification_icon"/>
