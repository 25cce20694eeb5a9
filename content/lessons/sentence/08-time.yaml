- id: sentence-what-time-is-it
  title: 而家 幾 點 呀[aa3] ？
  english: What time is it?
  level: 1
  topic: time

- id: sentence-half-past-two
  title: 而家 係 晏晝 兩 點 半 。
  english: It's half past two in the afternoon.
  level: 1
  topic: time
  note: Two o'clock is 兩點, never 二點. The part of the day comes first.

- id: sentence-what-time-do-you-open
  title: 你哋 朝早 幾 點 開 呀[aa3] ？
  english: What time do you open in the morning?
  level: 1
  topic: time

- id: sentence-what-day-is-it
  title: 今日 星期 幾 呀[aa3] ？
  english: What day is it today?
  level: 1
  topic: time
  note: Monday to Saturday are numbered, from 星期一 to 星期六. Keep 星期一 jat1, Monday, high and 星期日 jat6, Sunday, low.

- id: sentence-what-is-the-date-tomorrow
  title: 聽日 係 幾 月 幾 號 呀[aa3] ？
  english: What's the date tomorrow?
  level: 1
  topic: time
  note: 'Dates run from large to small: year, month, then day.'

- id: sentence-when-are-you-free
  title: 你 幾時 得閒 呀[aa3] ？
  english: When are you free?
  level: 1
  topic: time

- id: sentence-see-you-at-seven
  title: 我哋 今晚 七 點 見 啦 。
  english: Let's meet at seven tonight.
  level: 1
  topic: time

- id: sentence-wait-a-moment
  title: 唔該 等 我 一陣 。
  english: Please wait for me a moment.
  level: 1
  topic: time

- id: sentence-there-in-five-minutes
  title: 我 五 分鐘 之後 到[dou3] 。
  english: I'll be there in five minutes.
  level: 1
  topic: time

- id: sentence-hurry-up
  title: 快啲 啦 ， 冇 時間 喇 ！
  english: Hurry up, we're out of time!
  level: 1
  topic: time

- id: sentence-no-rush
  title: 仲 早 ， 慢慢嚟 啦 。
  english: It's still early. Take your time.
  level: 1
  topic: time

- id: sentence-arrived-yesterday
  title: 我 尋日 先 到[dou3] ， 會 留 兩 個 星期 。
  english: I only arrived yesterday, and I'm staying for two weeks.
  level: 1
  topic: time

- id: sentence-quarter-past-three
  title: 三 點 三 ， 係 時候 食 下午茶 喇 。
  english: 'It''s a quarter past three: time for afternoon tea.'
  level: 2
  topic: time
  note: The number after 點 is where the minute hand points, so 三 is fifteen minutes and 九 is forty-five.

- id: sentence-twenty-minutes-by-ferry
  title: 坐 船 過去 大概 四 個 字 。
  english: It's about twenty minutes by ferry.
  level: 2
  topic: time
  note: 一個字 is five minutes, the gap between two numbers on a clock face.

- id: sentence-what-time-do-you-close
  title: 你哋 週末 幾 點 閂門 㗎 ？
  english: What time do you close at weekends?
  level: 2
  topic: time

- id: sentence-open-on-public-holidays
  title: 博物館 公眾假期 照常 開放 。
  english: The museum is open as usual on public holidays.
  level: 2
  topic: time

- id: sentence-i-am-in-a-hurry
  title: 我 趕時間 ， 最 快 幾時 攞 得 ？
  english: I'm in a hurry. What's the soonest I can collect it?
  level: 2
  topic: time

- id: sentence-move-it-to-the-day-after-tomorrow
  title: 我 臨時 有 事 ， 可唔可以 改 做 後日 ？
  english: Something's come up. Could we make it the day after tomorrow?
  level: 2
  topic: time

- id: sentence-please-be-on-time
  title: 聽朝 八 點 正[zing3] 集合 ， 記得 準時 呀[aa3] 。
  english: We meet at eight sharp tomorrow morning. Do be on time.
  level: 2
  topic: time

- id: sentence-time-is-up
  title: 夠鐘 喇 ， 再 唔 走 就 嚟唔切 。
  english: It's time. If we don't go now, we won't make it.
  level: 2
  topic: time

- id: sentence-every-wednesday
  title: 我 逢 星期三 夜晚 都 要 上堂 。
  english: I have a class every Wednesday evening.
  level: 2
  topic: time

- id: sentence-still-jet-lagged
  title: 我 仲未 適應 時差 ， 半夜 三 點 就 醒 咗 。
  english: I'm still jet-lagged. I woke up at three in the morning.
  level: 2
  topic: time

- id: sentence-alarm-did-not-go-off
  title: 今朝 個 鬧鐘 冇 響 ， 我 差啲 遲到 。
  english: My alarm didn't go off this morning, and I was nearly late.
  level: 2
  topic: time

- id: sentence-end-of-next-month
  title: 我 打算 下[haa6] 個 月 月尾 先 走 。
  english: I'm not planning to leave until the end of next month.
  level: 2
  topic: time

- id: sentence-time-flies
  title: 時間 過 得 真係 快 ， 唔經唔覺 已經 嚟 咗 十 年 。
  english: How time flies. I've been here ten years without even noticing.
  level: 3
  topic: time

- id: sentence-no-time-like-the-present
  title: 擇日不如撞日 ， 難得 人 齊 ， 就 今晚 啦 ！
  english: There's no time like the present. We're all here for once, so let's do it tonight!
  level: 3
  topic: time
  note: The saying means that stumbling on a day beats picking a lucky one.

- id: sentence-last-minute-cramming
  title: 早 啲 準備 就 唔使 次次 都 臨急抱佛腳 啦 。
  english: If you prepared earlier, you wouldn't always be scrambling at the last minute.
  level: 3
  topic: time
  note: 臨急抱佛腳 is to clasp the Buddha's feet only when trouble comes.

- id: sentence-postponed-until-further-notice
  title: 原定 今日 舉行 嘅 活動 將會 延期 ， 日期 另行通知 。
  english: The event scheduled for today is postponed. A new date will be announced.
  level: 3
  topic: time
