<resources>
  <string name="link_linked">スマホと接続中</string>
  <string name="link_not_linked">未接続</string>
  <string name="start">開始</string>
  <string name="stop">終了</string>
  <string name="done">完了</string>
  <string name="pause">一時停止</string>
  <string name="resume">再開</string>
  <string name="end">終了</string>
  <string name="punches">突きの本数</string>
  <string name="take_one_back">1本戻す</string>
  <string name="pending_count">送信待ち：%1$d件</string>
  <string name="wrist">装着する手首</string>
  <string name="wrist_left">左</string>
  <string name="wrist_right">右</string>
  <string name="assist_hint">スマホでの稽古中にこのアプリを開いておくと、カメラが少しの間見失っても数え続けます。</string>
  <string name="run_hint">突く・タップ・回す</string>
  <string name="run_hint_without_motion">タップか回して数える</string>
  <string name="save_failed">保存できません。もう一度</string>
  <string name="saved_on_watch">ウォッチに保存済み</string>
  <string name="saved_on_phone">スマホに保存済み</string>
  <string name="active_time">稽古時間 %1$s</string>
  <string name="paused">一時停止中</string>
  <string name="assisting">カメラを補助中</string>
  <string name="counted_by_camera">カメラでカウント中</string>
  <string name="add_one">1本足す</string>
  <string name="notification_counting">突きをカウント中</string>
</resources>
