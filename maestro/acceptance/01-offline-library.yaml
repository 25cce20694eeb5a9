appId: app.hoihau.cantonese
name: 1. Every category lists items on a fresh install in flight mode
onFlowStart:
  - setAirplaneMode: enabled
onFlowComplete:
  - setAirplaneMode: disabled
env:
  CATEGORY_TITLES: >-
    Most-used words, Core characters, Phrases, Mini stories, Stories, Articles, Sentences,
    Dialogues, Tongue twisters, Hong Kong slang, Gen Z slang, Reduplication,
    Three Character Classic
---
- runFlow: ../subflows/launch-fresh-install.yaml
- evalScript: ${output.index = 0}
- repeat:
    times: ${CATEGORY_TITLES.split(', ').length}
    commands:
      - runFlow:
          file: ../subflows/open-category.yaml
          env:
            CATEGORY: ${CATEGORY_TITLES.split(', ')[output.index]}
      - tapOn: Back
      - evalScript: ${output.index += 1}
