appId: app.hoihau.cantonese
name: 7. Speaking Practice explains a denied microphone and offers Settings
env:
  CATEGORY: Sentences
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-first-item.yaml
- tapOn: Practise speaking
# Maestro's "deny" only revokes an Android permission, and Android prompts until the second refusal.
- runFlow:
    when:
      platform: Android
    commands:
      - repeat:
          times: 2
          commands:
            - tapOn: Continue
            - tapOn: Don.t allow|Deny
- assertVisible: Hoi Hau can’t hear you
- assertVisible: Open Settings
- tapOn: Back
- assertVisible: Play all
