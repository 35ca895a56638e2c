<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />

  <uses-permission android:name="android.permission.BODY_SENSORS" android:maxSdkVersion="35" />
  <uses-permission android:name="android.permission.health.READ_HEART_RATE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_HEALTH" />
  <!-- The health service type requires this or a runtime permission, which the athlete may refuse. -->
  <uses-permission android:name="android.permission.HIGH_SAMPLING_RATE_SENSORS" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.WAKE_LOCK" />

  <queries>
    <package android:name="com.google.android.wearable.healthservices" />
  </queries>

  <application
    android:name=".StakaApplication"
    android:allowBackup="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:theme="@android:style/Theme.DeviceDefault">
    <uses-library android:name="com.google.android.wearable" android:required="true" />
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <activity
      android:name=".MainActivity"
      android:exported="true"
      android:launchMode="singleTask"
      android:taskAffinity="">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <!-- The phone opens the app with this URI, which carries no command. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="staka" android:host="watch" />
      </intent-filter>
    </activity>

    <service
      android:name=".WorkoutService"
      android:exported="false"
      android:foregroundServiceType="health" />

    <!-- Google Play services binds it, and delivers only data from an app with the same ID and signature. -->
    <service android:name=".PhoneListenerService" android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.MESSAGE_RECEIVED" />
        <data android:scheme="wear" android:host="*" android:path="/staka/message" />
      </intent-filter>
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.CAPABILITY_CHANGED" />
        <data android:scheme="wear" android:host="*" android:path="/staka_phone" />
      </intent-filter>
    </service>
  </application>
</manifest>
