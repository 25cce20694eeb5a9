appId: app.hoihau.cantonese
name: 12. Filtering Reduplication by ABAB lists only ABAB words
env:
  CATEGORY: Reduplication
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-category.yaml
# ABAB is the last chip of a row that scrolls sideways.
- swipe:
    from:
      text: AABB
    direction: LEFT
- tapOn: ABAB
- repeat:
    times: 3
    commands:
      - assertVisible:
          id: item-row
          text: '(.)(?!\1)(.)\1\2, .+'
      - assertNotVisible:
          id: item-row
          text: '(?!(.)(?!\1)(.)\1\2, ).+'
      - scroll
