appId: app.hoihau.cantonese
name: 6. A note stops at 500 characters
env:
  CATEGORY: Most-used words
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-first-item.yaml
- tapOn: Add note
- tapOn: Note|A memory trick.*
- inputText: ${'1'.repeat(501)}
- assertVisible: 500 of 500 characters
- tapOn: Save note
- assertNotVisible: Save note
- tapOn: Edit note
- assertVisible: "1{500}"
