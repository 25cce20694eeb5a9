appId: app.hoihau.cantonese
---
# Starts on Home. CATEGORY is the title of a tile.
- scrollUntilVisible:
    element: "${CATEGORY}, .*"
    centerElement: true
- tapOn: "${CATEGORY}, .*"
- assertVisible:
    id: item-row
