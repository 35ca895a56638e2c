package app.staka.watch

import com.google.android.gms.wearable.CapabilityInfo
import com.google.android.gms.wearable.MessageEvent
import com.google.android.gms.wearable.WearableListenerService

/** Receives the events that its manifest entry filters, also while the app is closed. */
class PhoneListenerService : WearableListenerService() {
    override fun onMessageReceived(event: MessageEvent) = watchModel.handleMessage(event.data.decodeToString())

    override fun onCapabilityChanged(capability: CapabilityInfo) = watchModel.handleLinkChange()
}
