appId: app.hoihau.cantonese
---
# Starts on Home. CATEGORY is the title of a tile.
- runFlow: open-category.yaml
- tapOn:
    id: item-row
    index: 0
- assertVisible:
    id: line-0
