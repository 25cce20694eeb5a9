- id: sentence-help
  title: 救命 呀[aa3] ！
  english: Help!
  level: 1
  topic: emergencies
  note: Shout this only in real danger. For ordinary help, say 唔該幫幫手.

- id: sentence-please-help-me
  title: 唔該 你 幫 下[haa5] 我 ！
  english: Please help me!
  level: 1
  topic: emergencies

- id: sentence-call-the-police
  title: 快啲 幫 我 報警 ！
  english: Call the police for me, quickly!
  level: 1
  topic: emergencies

- id: sentence-dial-999
  title: 即刻 打 九 九 九 ！
  english: Dial 999 right now!
  level: 1
  topic: emergencies
  note: In Hong Kong, 999 reaches the police, fire and ambulance services. On the mainland they are 110, 119 and 120.

- id: sentence-call-an-ambulance
  title: 唔該 幫 我 叫 白車 ！
  english: Please call an ambulance!
  level: 1
  topic: emergencies
  note: 白車, "white vehicle", is the everyday Hong Kong word. The official one is 救護車.

- id: sentence-take-me-to-hospital
  title: 我 要 即刻 去 醫院 。
  english: I need to get to hospital right away.
  level: 1
  topic: emergencies

- id: sentence-fire
  title: 火燭 呀[aa3] ！ 大家 快啲 走 ！
  english: Fire! Everybody out!
  level: 1
  topic: emergencies

- id: sentence-watch-out
  title: 小心 呀[aa3] ， 有 車 ！
  english: Watch out, there's a car!
  level: 1
  topic: emergencies

- id: sentence-are-you-all-right
  title: 你 有冇 事 呀[aa3] ？ 聽 唔 聽 到[dou2] 我 講嘢 ？
  english: Are you all right? Can you hear me?
  level: 1
  topic: emergencies

- id: sentence-do-not-move
  title: 唔好 郁 ， 我 去 搵 人 幫手 。
  english: Don't move. I'll go and get help.
  level: 1
  topic: emergencies

- id: sentence-i-cannot-find-my-daughter
  title: 我 個 女[neoi2] 唔見 咗 ， 佢 五 歲 ， 着[zoek3] 紅色 衫 。
  english: My daughter is missing. She's five and wearing a red top.
  level: 1
  topic: emergencies

- id: sentence-my-phone-was-stolen
  title: 有 人 偷 咗 我 部 電話 ！
  english: Someone has stolen my phone!
  level: 1
  topic: emergencies

- id: sentence-anyone-speak-english
  title: 呢度 有冇 人 識 英文 呀[aa3] ？
  english: Does anyone here speak English?
  level: 1
  topic: emergencies

- id: sentence-leave-me-alone
  title: 唔好 掂[dim3] 我 ！ 行開 ！
  english: Don't touch me! Go away!
  level: 2
  topic: emergencies

- id: sentence-i-cannot-breathe
  title: 我 心口 好 痛 ， 唞 唔 到[dou2] 氣 。
  english: I've got bad chest pain and I can't breathe.
  level: 2
  topic: emergencies

- id: sentence-someone-has-collapsed
  title: 有 人 暈低 咗 ， 冇 呼吸 ， 邊個 識 急救 ？
  english: Someone has collapsed and isn't breathing. Who knows first aid?
  level: 2
  topic: emergencies

- id: sentence-he-is-bleeding
  title: 佢 受 咗 傷 ， 流 好多 血 。
  english: He's injured and bleeding badly.
  level: 2
  topic: emergencies

- id: sentence-lost-my-passport
  title: 我 唔見 咗 本 護照 ， 要 去 警署 報失 。
  english: I've lost my passport and need to report it at a police station.
  level: 2
  topic: emergencies

- id: sentence-wallet-left-in-a-taxi
  title: 我 漏 咗 個 銀包 喺 的士 度 ， 入面 有 身份證 。
  english: I left my wallet in a taxi, with my ID card in it.
  level: 2
  topic: emergencies
  note: A taxi receipt shows the number plate, which makes lost things much easier to trace.

- id: sentence-stuck-in-the-lift
  title: 我哋 困 咗 喺 部 𨋢 入面 ， 撳 咗 警鐘 都 冇 人 應[jing3] 。
  english: We're trapped in the lift. We've pressed the alarm but nobody's answering.
  level: 2
  topic: emergencies

- id: sentence-i-smell-gas
  title: 我 聞 到[dou2] 煤氣 味 ， 唔好 開 燈 ， 出去 先 ！
  english: I can smell gas. Don't switch on the light. Get outside first!
  level: 2
  topic: emergencies

- id: sentence-someone-is-drowning
  title: 有 人 遇溺 ， 快啲 叫 救生員 ！
  english: Someone's drowning! Get the lifeguard, quickly!
  level: 2
  topic: emergencies

- id: sentence-where-is-a-and-e
  title: 急症室 喺 邊 ？ 佢 跌 親 ， 撞 到[dou2] 個 頭 。
  english: Where's A&E? She's had a fall and hit her head.
  level: 2
  topic: emergencies

- id: sentence-typhoon-signal-eight
  title: 就嚟 掛 八號風球 ， 留 喺 室內 安全 啲 。
  english: The number eight typhoon signal is about to go up. It's safer to stay indoors.
  level: 2
  topic: emergencies
  note: At signal eight, schools and most offices close, and ferries and most buses stop.

- id: sentence-contact-my-consulate
  title: 我 要求 聯絡 領事館 ， 同埋 安排 律師 同 翻譯 。
  english: I want to contact my consulate, and to have a lawyer and an interpreter arranged.
  level: 3
  topic: emergencies

- id: sentence-report-a-road-accident
  title: 呢度 發生 咗 交通 意外 ， 兩 架 私家車 相撞 ， 有 司機 被困 。
  english: There's been a road accident here. Two cars have collided and a driver is trapped.
  level: 3
  topic: emergencies

- id: sentence-lost-on-a-hike
  title: 我哋 喺 郊野公園 迷 咗 路 ， 有 個 同伴 體力不支 ， 需要 救援 。
  english: We're lost in a country park. One of our group is exhausted and we need rescuing.
  level: 3
  topic: emergencies
  note: Give the number on the nearest distance post, which tells rescuers where you are.

- id: sentence-freeze-my-account
  title: 我 懷疑 遇到 騙案 ， 麻煩 即刻 凍結 我 個 戶口 。
  english: I think I've been scammed. Please freeze my account immediately.
  level: 3
  topic: emergencies
