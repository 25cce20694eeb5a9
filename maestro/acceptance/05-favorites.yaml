appId: app.hoihau.cantonese
name: 5. A starred article is listed in Favourites until it is unstarred
env:
  CATEGORY: Articles
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-category.yaml
- tapOn:
    text: "Favourite: .*"
    index: 0
- tapOn: Back
- tapOn: Favourites
- assertVisible: 1 starred
- assertVisible:
    id: item-row
- tapOn: "Favourite: .*"
- assertVisible: Nothing saved yet
