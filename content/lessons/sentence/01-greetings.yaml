- id: sentence-hello-nice-to-meet-you
  title: 你好 ， 好 開心 識 到[dou2] 你 。
  english: Hello, it's nice to meet you.
  level: 1
  topic: greetings
  note: 你好 is for people you are meeting for the first time. Friends just say 喂, or hello in English.

- id: sentence-good-morning-everyone
  title: 大家 早晨 ！
  english: Good morning, everyone!
  level: 1
  topic: greetings
  note: Use 早晨 until about noon, with neighbours, colleagues and the security guard downstairs.

- id: sentence-thanks-for-your-help
  title: 唔該晒 你 ！
  english: Thanks so much for your help!
  level: 1
  topic: greetings
  note: 唔該 thanks someone for a service or a small favour. For a gift or a compliment, say 多謝.

- id: sentence-thank-you-for-the-present
  title: 多謝 你 嘅 禮物 。
  english: Thank you for the present.
  level: 1
  topic: greetings

- id: sentence-sorry-i-am-late
  title: 唔好意思 ， 我 遲 咗 。
  english: Sorry I'm late.
  level: 1
  topic: greetings
  note: 唔好意思 covers small slips, and also gets a stranger's attention.

- id: sentence-sorry-my-fault
  title: 對唔住 ， 係 我 唔 啱 。
  english: I'm sorry, it was my fault.
  level: 1
  topic: greetings
  note: 對唔住 is a real apology, for when you have hurt someone or let them down.

- id: sentence-never-mind
  title: 唔緊要 ， 冇 問題 。
  english: Never mind, it's no problem.
  level: 1
  topic: greetings

- id: sentence-what-is-your-name
  title: 你 叫 咩 名 呀[aa3] ？
  english: What's your name?
  level: 1
  topic: greetings
  note: Answer with 我叫 and your name.

- id: sentence-where-are-you-from
  title: 你 係 邊度 人 呀[aa3] ？
  english: Where are you from?
  level: 1
  topic: greetings
  note: Answer with 我係, your country and 人, as in 我係英國人, "I'm British".

- id: sentence-i-speak-a-little-cantonese
  title: 我 識 講 少少 廣東話 。
  english: I speak a little Cantonese.
  level: 1
  topic: greetings

- id: sentence-do-you-speak-english
  title: 你 識 唔 識 講 英文 呀[aa3] ？
  english: Do you speak English?
  level: 1
  topic: greetings

- id: sentence-please-speak-more-slowly
  title: 唔該 你 講 慢 啲 。
  english: Please speak more slowly.
  level: 1
  topic: greetings

- id: sentence-please-say-it-again
  title: 我 唔 明 ， 可唔可以 講 多 次 ？
  english: I don't understand. Could you say that again?
  level: 1
  topic: greetings

- id: sentence-long-time-no-see
  title: 好耐 冇 見 ， 最近 點 呀[aa3] ？
  english: Long time no see! How have you been?
  level: 1
  topic: greetings
  note: People ask 最近點呀 far more often than the textbook's 你好嗎. The usual answer is 幾好呀, "pretty good".

- id: sentence-have-you-eaten
  title: 食 咗 飯 未 呀[aa3] ？
  english: Have you eaten yet?
  level: 1
  topic: greetings
  note: Around mealtimes this is a greeting, not an invitation. Answer 食咗喇 for yes or 未呀 for not yet.

- id: sentence-i-am-off-bye
  title: 我 走 先 喇 ， 拜拜 ！
  english: I'm off now. Bye!
  level: 1
  topic: greetings
  note: 拜拜 suits almost everyone. 再見 sounds more formal.

- id: sentence-how-should-i-address-you
  title: 請問 點 稱呼 呀[aa3] ？
  english: What should I call you?
  level: 2
  topic: greetings
  note: This lets the other person choose between a surname, a first name and a nickname.

- id: sentence-you-are-welcome
  title: 唔使 客氣 ， 小意思 啫 。
  english: You're welcome. It was nothing.
  level: 2
  topic: greetings
  note: You can also answer 唔該 with 唔使唔該.

- id: sentence-first-time-in-hong-kong
  title: 我 喺 英國 嚟 ， 今次 係 第一 次 嚟 香港 。
  english: I'm from Britain, and this is my first time in Hong Kong.
  level: 2
  topic: greetings

- id: sentence-how-do-you-say-this
  title: 呢[ni1] 樣[joeng6] 嘢 用 廣東話 點 講 呀[aa3] ？
  english: How do you say this in Cantonese?
  level: 2
  topic: greetings

- id: sentence-please-speak-cantonese-to-me
  title: 我 想 練習 下[haa5] ， 你 同 我 講 廣東話 得 㗎 喇 。
  english: I'd like to practise, so do just speak Cantonese to me.
  level: 2
  topic: greetings
  note: Keep this ready, because many people switch to English to be helpful.

- id: sentence-let-me-introduce
  title: 等 我 介紹 ， 呢[ni1] 位[wai2] 係 我 太太 。
  english: Let me introduce my wife.
  level: 2
  topic: greetings
  note: 位 is the polite classifier for people.

- id: sentence-good-night
  title: 夜 喇 ， 早唞 啦 ， 聽日 見 。
  english: It's late. Good night, and see you tomorrow.
  level: 2
  topic: greetings
  note: 早唞 means "rest early". Say it at bedtime or on parting late, never on arriving.

- id: sentence-give-my-regards
  title: 幫 我 問候 你 屋企人 ， 保重 呀[aa3] ！
  english: Give my regards to your family, and take care!
  level: 2
  topic: greetings

- id: sentence-may-i-ask-your-surname
  title: 幸會 幸會 ， 請問 先生 貴姓 ？
  english: A pleasure to meet you. May I ask your surname, sir?
  level: 3
  topic: greetings
  note: 貴姓 honours the other person, so never use it of yourself. Answer with 我姓 or the humble 小姓.

- id: sentence-heard-so-much-about-you
  title: 久仰大名 ， 以後 請[cing2] 多多指教 。
  english: I've heard so much about you. I look forward to learning from you.
  level: 3
  topic: greetings
  note: Both are set phrases for meeting someone senior or well known.

- id: sentence-you-flatter-me
  title: 你 過獎 喇 ， 我 啲 廣東話 仲 係 半桶水 咋 。
  english: You flatter me. I've still only got a smattering of Cantonese.
  level: 3
  topic: greetings
  note: It is polite to play a compliment down. 半桶水, "half a bucket of water", is a skill only half learnt.

- id: sentence-excuse-me-i-must-go
  title: 我 有 啲 事 要 失陪 先 ， 你哋 慢慢 傾 。
  english: Do excuse me, I have something to attend to. Please carry on.
  level: 3
  topic: greetings
