appId: app.hoihau.cantonese
name: 4. English stays hidden after a restart
env:
  CATEGORY: Dialogues
  LINE_WITH_ENGLISH: "[AB]: [^:]+: .+"
  LINE_WITHOUT_ENGLISH: "[AB]: [^:]+"
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-first-item.yaml
- assertVisible: ${LINE_WITH_ENGLISH}
- tapOn: English
- assertNotVisible: ${LINE_WITH_ENGLISH}
- launchApp
- tapOn: "Continue · Dialogues: .*"
- assertVisible: ${LINE_WITHOUT_ENGLISH}
- assertNotVisible: ${LINE_WITH_ENGLISH}
