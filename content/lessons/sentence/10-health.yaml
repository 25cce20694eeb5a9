- id: sentence-i-do-not-feel-well
  title: 我 有啲 唔 舒服 。
  english: I don't feel very well.
  level: 1
  topic: health

- id: sentence-i-need-a-doctor
  title: 我 想 睇 醫生 。
  english: I'd like to see a doctor.
  level: 1
  topic: health

- id: sentence-it-hurts-here
  title: 我 呢度 好 痛 。
  english: It really hurts here.
  level: 1
  topic: health
  note: Point as you say it. The doctor's question is 邊度唔舒服呀, "where's the trouble?".

- id: sentence-i-have-a-headache
  title: 我 個 頭 痛 咗 兩 日 。
  english: I've had a headache for two days.
  level: 1
  topic: health

- id: sentence-i-feel-sick
  title: 我 個 肚 好 痛 ， 好 想 嘔 。
  english: I've got a bad stomach ache and I feel sick.
  level: 1
  topic: health

- id: sentence-i-cannot-sleep
  title: 我 好 攰 ， 但係 夜晚 瞓 唔 到[dou2] 。
  english: I'm very tired, but I can't sleep at night.
  level: 1
  topic: health

- id: sentence-when-did-it-start
  title: 幾時 開始 㗎 ？
  english: When did it start?
  level: 1
  topic: health

- id: sentence-how-often-do-i-take-it
  title: 呢啲 藥 一 日 要 食 幾多 次 呀[aa3] ？
  english: How many times a day do I take this medicine?
  level: 1
  topic: health
  note: 'In Cantonese you "eat" medicine: 食藥.'

- id: sentence-before-or-after-meals
  title: 係 食飯 之前 定 之後 食 呀[aa3] ？
  english: Do I take it before or after meals?
  level: 1
  topic: health

- id: sentence-drink-water-and-rest
  title: 飲 多 啲 水 ， 休息 下[haa5] 啦 。
  english: Drink plenty of water and get some rest.
  level: 1
  topic: health

- id: sentence-i-am-much-better
  title: 我 今日 好 返 好多 喇 。
  english: I'm much better today.
  level: 1
  topic: health
  note: If someone asks after your health, add 有心, "kind of you to ask".

- id: sentence-fever-and-cough
  title: 我 發燒 ， 又 有 咳 同 流鼻水 。
  english: I've got a temperature, a cough and a runny nose.
  level: 2
  topic: health

- id: sentence-upset-stomach
  title: 我 可能 食 錯 嘢 ， 尋晚 開始 肚屙 。
  english: It may be something I ate. I've had diarrhoea since last night.
  level: 2
  topic: health

- id: sentence-nearest-pharmacy
  title: 邊度 有 藥房 ？ 我 想 買 止痛藥 同 膠布 。
  english: Where's there a chemist? I need painkillers and plasters.
  level: 2
  topic: health

- id: sentence-make-an-appointment
  title: 睇 門診 使唔使 預約 㗎 ？
  english: Do I need an appointment for the outpatient clinic?
  level: 2
  topic: health

- id: sentence-i-have-diabetes
  title: 我 有 糖尿病 ， 每日 都 要 打 胰島素 。
  english: I have diabetes and need to inject insulin every day.
  level: 2
  topic: health

- id: sentence-i-am-pregnant
  title: 我 懷孕 三 個 月 ， 食 唔 食 得 呢[ni1] 隻 藥 ？
  english: I'm three months pregnant. Can I take this medicine?
  level: 2
  topic: health
  note: Among friends, people say 有咗 or 有咗BB.

- id: sentence-sprained-ankle
  title: 我 行山 嗰陣 扭 親 隻 腳 ， 而家 腫 晒 。
  english: I twisted my ankle hiking, and now it's all swollen.
  level: 2
  topic: health

- id: sentence-i-feel-dizzy
  title: 我 有啲 頭暈 ， 可能 係 中暑 。
  english: I feel a bit dizzy. It might be heatstroke.
  level: 2
  topic: health

- id: sentence-will-it-make-me-drowsy
  title: 呢[ni1] 隻 感冒藥 食 咗 會 唔 會 眼瞓 㗎 ？
  english: Will this cold medicine make me drowsy?
  level: 2
  topic: health

- id: sentence-toothache
  title: 我 隻 牙 痛 到[dou3] 食 唔 到[dou2] 嘢 ， 要 搵 牙醫 。
  english: My tooth hurts so much that I can't eat. I need a dentist.
  level: 2
  topic: health

- id: sentence-i-get-seasick
  title: 我 好 易 暈船浪 ， 有冇 暈浪丸 賣 ？
  english: I get seasick easily. Do you sell travel sickness pills?
  level: 2
  topic: health

- id: sentence-sick-note
  title: 可唔可以 寫 張 醫生紙 畀 我 請假 ？
  english: Could you write me a sick note so that I can take time off?
  level: 2
  topic: health

- id: sentence-too-much-fried-food
  title: 食 咁[gam3] 多 炸 嘢 好 熱氣 㗎 ， 飲 碗 涼茶 啦 。
  english: All that fried food is very heaty. Have a bowl of herbal tea.
  level: 2
  topic: health
  note: 熱氣 is the traditional idea that some foods overheat the body, bringing spots and sore throats.

- id: sentence-blood-pressure-medicine
  title: 我 長期 食 緊 血壓 藥 ， 兩 隻 一齊 食 會 唔 會 有 副作用 ？
  english: I'm on long-term blood pressure medication. Will there be side effects if I take both?
  level: 3
  topic: health

- id: sentence-receipt-for-insurance
  title: 我 要 向 保險 公司 索償 ， 麻煩 喺 收據 上面 寫明 診斷 。
  english: I need to claim on my insurance, so please state the diagnosis on the receipt.
  level: 3
  topic: health

- id: sentence-finish-the-antibiotics
  title: 就算 冇 晒 病徵 ， 都 要 食 晒 成[seng4] 個 療程 嘅 抗生素 ， 下[haa6] 星期 再 覆診 。
  english: Even if the symptoms have gone, finish the whole course of antibiotics, and come back next week.
  level: 3
  topic: health

- id: sentence-speedy-recovery
  title: 做 完 手術 要 好好 休養 ， 祝 你 早日康復 。
  english: Take time to recuperate after your operation. I wish you a speedy recovery.
  level: 3
  topic: health
