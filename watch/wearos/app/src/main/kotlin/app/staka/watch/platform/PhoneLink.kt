package app.staka.watch.platform

import android.content.Context
import android.util.Log
import com.google.android.gms.common.api.ApiException
import com.google.android.gms.wearable.CapabilityClient
import com.google.android.gms.wearable.Wearable
import kotlinx.coroutines.CoroutineScope
import kotlinx.coroutines.Dispatchers
import kotlinx.coroutines.launch
import kotlinx.coroutines.tasks.await
import kotlinx.coroutines.withContext
import java.io.IOException
import java.util.zip.GZIPOutputStream

// AndroidManifest.xml and the phone's modules/wear-link/ declare the same values.
private const val PHONE_CAPABILITY = "staka_phone"
private const val MESSAGE_PATH = "/staka/message"
private const val RECORDING_PATH = "/staka/recording"

/** Sends over the Wear OS data layer. Call it from the thread of [scope]. */
class PhoneLink(context: Context, private val scope: CoroutineScope) {
    private val capabilityClient = Wearable.getCapabilityClient(context)
    private val messageClient = Wearable.getMessageClient(context)
    private val channelClient = Wearable.getChannelClient(context)
    private val transferringSessionIds = mutableSetOf<String>()
    private var phoneNodeId: String? = null

    /** Returns whether the phone is nearby. Data for any other node would pass through Google's servers. */
    suspend fun findPhone(): Boolean {
        phoneNodeId = try {
            val capability = capabilityClient.getCapability(PHONE_CAPABILITY, CapabilityClient.FILTER_REACHABLE).await()
            capability.nodes.firstOrNull { it.isNearby }?.id
        } catch (error: ApiException) {
            Log.w(LOG_TAG, "Cannot look up the capability $PHONE_CAPABILITY", error)
            null
        }
        return phoneNodeId != null
    }

    fun sendMessage(text: String) {
        phoneNodeId?.let { messageClient.sendMessage(it, MESSAGE_PATH, text.encodeToByteArray()) }
    }

    /** After a failure the controller calls this again, since it has no acknowledgement. */
    fun transferRecording(sessionId: String, text: String) {
        val nodeId = phoneNodeId ?: return
        if (!transferringSessionIds.add(sessionId)) return
        scope.launch {
            try {
                writeRecording(nodeId, text)
            } catch (error: ApiException) {
                Log.w(LOG_TAG, "Cannot open a channel for session $sessionId", error)
            } catch (error: IOException) {
                Log.w(LOG_TAG, "Cannot transfer session $sessionId", error)
            } finally {
                transferringSessionIds.remove(sessionId)
            }
        }
    }

    /** The phone closes the channel. Closing it here could discard data that is still buffered. */
    private suspend fun writeRecording(nodeId: String, text: String) {
        val channel = channelClient.openChannel(nodeId, RECORDING_PATH).await()
        val output = channelClient.getOutputStream(channel).await()
        withContext(Dispatchers.IO) {
            GZIPOutputStream(output).use { it.write(text.encodeToByteArray()) }
        }
    }
}
