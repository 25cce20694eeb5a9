appId: app.hoihau.cantonese
name: 3. The Tone Practice summary matches the session in History
tags: [voice]
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/complete-tone-practice.yaml
- tapOn: Menu
- tapOn: History
- tapOn: "Tone Practice, ${output.toneSummary}, .*"
- assertVisible:
    id: session-answer
