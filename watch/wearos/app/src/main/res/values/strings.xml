<resources>
  <string name="app_name" translatable="false">Staka</string>

  <string name="start_today">Today</string>
  <string name="start_start">Start</string>
  <string name="start_starting">Starting…</string>
  <plurals name="start_pending">
    <item quantity="one">%d session to send. Open Staka on your phone.</item>
    <item quantity="other">%d sessions to send. Open Staka on your phone.</item>
  </plurals>

  <string name="live_to_go">%s to go</string>
  <string name="live_work">Work %1$d/%2$d · %3$s</string>
  <string name="live_rest">Rest %1$d/%2$d · %3$s</string>
  <string name="live_meters">%s m</string>
  <string name="live_kcal">%s kcal</string>
  <string name="live_has_notices">There is a problem. The controls page explains it.</string>

  <string name="status_phone_disconnected">Phone disconnected</string>
  <string name="status_paused">Paused</string>
  <string name="status_awaiting_stroke">Take a stroke to start</string>
  <string name="status_auto_paused">Auto-paused</string>
  <string name="status_calibrating">Hold your usual effort</string>

  <string name="controls_pause">Pause</string>
  <string name="controls_resume">Resume</string>
  <string name="controls_stop">Stop</string>
  <string name="controls_recording_alone">No phone nearby. Your watch is recording.</string>
  <string name="controls_mirror_lost">Move closer to your phone. It is recording this session.</string>

  <string name="done_title">Done</string>
  <string name="done_synced">Sent to phone</string>
  <string name="done_pending">Kept on your watch. Open Staka on your phone to get it.</string>
  <string name="done_too_short">Too short to save. A session needs 1 minute and 50 m.</string>
  <string name="done_on_phone">Review it on your phone</string>
  <string name="done_close">Close</string>

  <string name="metric_distance">Distance</string>
  <string name="metric_time">Time</string>
  <string name="metric_pace">Pace</string>
  <string name="metric_average_pace">Average pace</string>
  <string name="metric_heart_rate">Heart rate</string>
  <string name="metric_stroke_rate">Stroke rate</string>
  <string name="metric_strokes">Strokes</string>
  <string name="metric_description">%1$s: %2$s %3$s</string>
  <string name="metric_missing">%s: no value</string>

  <string name="unit_meters">m</string>
  <string name="unit_minutes">min</string>
  <string name="unit_time">time</string>
  <string name="unit_pace">/500 m</string>
  <string name="unit_average">average</string>
  <string name="unit_target">aim %s</string>
  <string name="unit_bpm">bpm</string>
  <string name="unit_spm">spm</string>
  <string name="unit_strokes">strokes</string>

  <string name="notice_storage_failed">Can’t store a session on your watch. Free up some space.</string>
  <string name="notice_unsupported_version">Update Staka on your phone and your watch.</string>
  <string name="notice_malformed">Couldn’t read a message from your phone. If this stays, update Staka.</string>
  <string name="notice_motion_unavailable">This watch can’t count strokes. Pair a monitor on your phone.</string>
  <string name="notice_heart_rate_denied">Allow Staka to use the sensors to see your heart rate.</string>
  <string name="notice_heart_rate_unavailable">Can’t measure heart rate. End any workout in another app.</string>
  <string name="notice_notifications_denied">Allow notifications to get back to a session from the watch face.</string>
  <string name="notice_open_settings">Settings</string>

  <string name="notification_channel">Session</string>
  <string name="notification_running">Session in progress</string>
  <string name="notification_paused">Session paused</string>
</resources>
