package app.staka.watch

import androidx.annotation.StringRes
import app.staka.watch.core.ScreenKind
import app.staka.watch.core.WatchProblem
import app.staka.watch.core.WatchScreen
import app.staka.watch.platform.Permissions

/** A problem to explain to the athlete. */
enum class Notice(@param:StringRes val textId: Int, val isFixedInSettings: Boolean = false) {
    STORAGE_FAILED(R.string.notice_storage_failed),
    UNSUPPORTED_VERSION(R.string.notice_unsupported_version),
    MALFORMED(R.string.notice_malformed),
    MOTION_UNAVAILABLE(R.string.notice_motion_unavailable),
    HEART_RATE_UNAVAILABLE(R.string.notice_heart_rate_unavailable),
    HEART_RATE_DENIED(R.string.notice_heart_rate_denied, isFixedInSettings = true),
    NOTIFICATIONS_DENIED(R.string.notice_notifications_denied, isFixedInSettings = true),
}

fun listNotices(
    screen: WatchScreen,
    permissions: Permissions,
    isMotionAvailable: Boolean,
    hasExerciseFailed: Boolean,
): List<Notice> = buildList {
    screen.problem?.let { add(getNotice(it)) }
    if (screen.kind == ScreenKind.DONE) return@buildList
    val isLive = screen.kind == ScreenKind.LIVE
    if (!isMotionAvailable && (!isLive || screen.isEstimated)) add(Notice.MOTION_UNAVAILABLE)
    if (isLive && hasExerciseFailed) add(Notice.HEART_RATE_UNAVAILABLE)
    if (!permissions.canReadHeartRate) add(Notice.HEART_RATE_DENIED)
    if (!isLive && !permissions.canNotify) add(Notice.NOTIFICATIONS_DENIED)
}

private fun getNotice(problem: WatchProblem): Notice = when (problem) {
    WatchProblem.STORAGE_FAILED -> Notice.STORAGE_FAILED
    WatchProblem.UNSUPPORTED_VERSION -> Notice.UNSUPPORTED_VERSION
    WatchProblem.MALFORMED -> Notice.MALFORMED
}
