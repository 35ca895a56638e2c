package app.staka.watch.platform

import android.content.Context
import android.hardware.Sensor
import android.hardware.SensorEvent
import android.hardware.SensorEventListener
import android.hardware.SensorManager
import android.hardware.display.DisplayManager
import android.view.Display
import android.view.Surface
import app.staka.watch.core.MotionSample

/** 50 Hz. */
private const val SAMPLE_INTERVAL_MICROSECONDS = 20_000
private const val NANOSECONDS_PER_SECOND = 1e9

/** Delivers motion on the main thread, in the axes and signs of [MotionSample]. */
class MotionSensor(context: Context, private val onSample: (MotionSample) -> Unit) : SensorEventListener {
    private val sensorManager = context.getSystemService(SensorManager::class.java)
    private val displayManager = context.getSystemService(DisplayManager::class.java)
    private val gravitySensor = sensorManager.getDefaultSensor(Sensor.TYPE_GRAVITY)
    private val accelerationSensor = sensorManager.getDefaultSensor(Sensor.TYPE_LINEAR_ACCELERATION)
    private var isStarted = false
    private var axisSign = 1.0
    private var latestGravity: FloatArray? = null

    val isAvailable: Boolean = gravitySensor != null && accelerationSensor != null

    fun start() {
        if (isStarted || !isAvailable) return
        isStarted = true
        // With the crown on the left, Wear OS rotates the display by 180° while the sensor axes stay with the case.
        val isReversed = displayManager.getDisplay(Display.DEFAULT_DISPLAY).rotation == Surface.ROTATION_180
        axisSign = if (isReversed) -1.0 else 1.0
        sensorManager.registerListener(this, gravitySensor, SAMPLE_INTERVAL_MICROSECONDS)
        sensorManager.registerListener(this, accelerationSensor, SAMPLE_INTERVAL_MICROSECONDS)
    }

    fun stop() {
        sensorManager.unregisterListener(this)
        isStarted = false
        latestGravity = null
    }

    override fun onSensorChanged(event: SensorEvent) {
        if (event.sensor.type == Sensor.TYPE_GRAVITY) {
            // The system reuses the event's array.
            latestGravity = event.values.copyOf()
        } else {
            latestGravity?.let { onSample(createSample(event.timestamp, event.values, it)) }
        }
    }

    override fun onAccuracyChanged(sensor: Sensor, accuracy: Int) = Unit

    /** Android reports both vectors with the opposite sign to Core Motion, whose signs the core uses. */
    private fun createSample(timestampNanoseconds: Long, acceleration: FloatArray, gravity: FloatArray) = MotionSample(
        timeSeconds = timestampNanoseconds / NANOSECONDS_PER_SECOND,
        ax = -acceleration[0] * axisSign,
        ay = -acceleration[1] * axisSign,
        az = -acceleration[2].toDouble(),
        gx = -gravity[0] * axisSign,
        gy = -gravity[1] * axisSign,
        gz = -gravity[2].toDouble(),
    )
}
