appId: app.hoihau.cantonese
name: 9. Searching for "nei hou" finds nei5 hou2
env:
  CATEGORY: Sentences
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-category.yaml
- tapOn: Search Sentences|Chinese, Jyutping or English
- inputText: nei hou
- assertVisible: '\d+ results?'
- assertVisible:
    id: item-row
    text: .*你好.*
