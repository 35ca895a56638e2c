package app.staka.watch

import android.app.Notification
import android.app.NotificationChannel
import android.app.NotificationManager
import android.app.PendingIntent
import android.content.Context
import android.content.Intent
import androidx.core.app.NotificationCompat
import androidx.wear.ongoing.OngoingActivity
import androidx.wear.ongoing.Status

const val WORKOUT_NOTIFICATION_ID = 1
private const val CHANNEL_ID = "session"

/** Its ongoing activity puts the logo on the watch face, and keeps the app in front in ambient mode. */
fun createWorkoutNotification(context: Context, isPaused: Boolean): Notification {
    val channelName = context.getString(R.string.notification_channel)
    val channel = NotificationChannel(CHANNEL_ID, channelName, NotificationManager.IMPORTANCE_LOW)
    context.getSystemService(NotificationManager::class.java).createNotificationChannel(channel)

    val text = context.getString(if (isPaused) R.string.notification_paused else R.string.notification_running)
    val activityIntent = Intent(context, MainActivity::class.java)
    val openIntent = PendingIntent.getActivity(context, 0, activityIntent, PendingIntent.FLAG_IMMUTABLE)
    val builder = NotificationCompat.Builder(context, CHANNEL_ID)
        .setSmallIcon(R.drawable.ic_logo)
        .setContentTitle(context.getString(R.string.app_name))
        .setContentText(text)
        .setContentIntent(openIntent)
        .setCategory(NotificationCompat.CATEGORY_WORKOUT)
        .setVisibility(NotificationCompat.VISIBILITY_PUBLIC)
        .setForegroundServiceBehavior(NotificationCompat.FOREGROUND_SERVICE_IMMEDIATE)
        .setOngoing(true)
    OngoingActivity.Builder(context, WORKOUT_NOTIFICATION_ID, builder)
        .setStaticIcon(R.drawable.ic_logo)
        .setTouchIntent(openIntent)
        .setStatus(Status.forPart(Status.TextPart(text)))
        .build()
        .apply(context)
    return builder.build()
}
