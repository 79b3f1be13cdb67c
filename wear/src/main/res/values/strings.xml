<resources>
  <string name="app_name" translatable="false">Senbon</string>
  <string name="link_linked">Phone linked</string>
  <string name="link_not_linked">Not linked</string>
  <string name="start">Start</string>
  <string name="stop">Stop</string>
  <string name="done">Done</string>
  <string name="pause">Pause</string>
  <string name="resume">Resume</string>
  <string name="end">End</string>
  <string name="punches">Punches</string>
  <string name="take_one_back">Take one back</string>
  <string name="pending_count">Waiting to send: %1$d</string>
  <string name="wrist">Wrist</string>
  <string name="wrist_left">Left</string>
  <string name="wrist_right">Right</string>
  <string name="assist_hint">Start a session on your phone, then open this app to cover short tracking gaps.</string>
  <string name="run_hint">Punch, tap or turn</string>
  <string name="run_hint_without_motion">Tap or turn to count</string>
  <string name="save_failed">Not saved. Try again.</string>
  <string name="saved_on_watch">Saved on watch</string>
  <string name="saved_on_phone">Saved on phone</string>
  <string name="active_time">Active time %1$s</string>
  <string name="get_into_position">Get into position</string>
  <string name="paused">Paused</string>
  <string name="assisting">Assisting the camera</string>
  <string name="counted_by_camera">Counted by the camera</string>
  <string name="add_one">Add one</string>
  <string name="notification_counting">Counting punches</string>
</resources>
