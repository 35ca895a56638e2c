# Ambient mode subclasses the watch's own library, which is not on the build's classpath.
-keep class androidx.wear.ambient.** { *; }
-dontwarn com.google.android.wearable.**
