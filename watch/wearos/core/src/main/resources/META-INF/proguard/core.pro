# Gson encodes the core's classes by reflection, so R8 must keep their field names.
-keep class app.staka.watch.core.** { <fields>; }
