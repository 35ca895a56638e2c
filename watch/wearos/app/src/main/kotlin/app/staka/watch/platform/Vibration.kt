package app.staka.watch.platform

import android.content.Context
import android.media.AudioAttributes
import android.os.Build
import android.os.VibrationAttributes
import android.os.VibrationEffect
import android.os.Vibrator
import app.staka.watch.core.Haptic

private const val NO_REPEAT = -1

/** Uses the alarm usage, because Android drops an ordinary vibration from the background. */
fun playVibration(context: Context, haptic: Haptic) {
    // Alternating off and on times in milliseconds, long enough to be felt during a stroke.
    val timings = when (haptic) {
        Haptic.SPLIT -> longArrayOf(0, 250)
        Haptic.SEGMENT -> longArrayOf(0, 250, 120, 250)
        Haptic.FINISH -> longArrayOf(0, 150, 100, 150, 100, 500)
    }
    val effect = VibrationEffect.createWaveform(timings, NO_REPEAT)
    val vibrator = context.getSystemService(Vibrator::class.java)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
        vibrator.vibrate(effect, VibrationAttributes.createForUsage(VibrationAttributes.USAGE_ALARM))
    } else {
        vibrator.vibrate(effect, AudioAttributes.Builder().setUsage(AudioAttributes.USAGE_ALARM).build())
    }
}
