appId: app.hoihau.cantonese
name: 11. Reset progress clears the percentages and History, and keeps the content
tags: [voice]
env:
  CATEGORY: Most-used words
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-first-item.yaml
- tapOn: Mark studied
- assertVisible: Studied
- launchApp
- assertVisible: "Step 3, Vocabulary, 1%"
- runFlow: ../subflows/complete-tone-practice.yaml
- tapOn: Menu
- tapOn: Settings
- scrollUntilVisible:
    element: Reset progress
- tapOn: Reset progress
- tapOn: Reset
- assertVisible: Your progress has been reset.
- tapOn: Back
- assertVisible: "Step 6, Culture, 0%"
- assertNotVisible: 'Step \d, \w+, [1-9]\d*%'
- tapOn: Menu
- tapOn: History
- assertVisible: No history yet
- tapOn: Back
- runFlow: ../subflows/open-category.yaml
- assertVisible: 0 of .* studied
