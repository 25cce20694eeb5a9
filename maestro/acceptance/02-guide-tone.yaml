appId: app.hoihau.cantonese
name: 2. Tapping tone 2 plays its example
tags: [voice]
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn: "Welcome: Start with the Jyutping Guide.*"
- tapOn: Tones
- tapOn: Tone 2, High rising
# A unit counts as heard only when its utterance has played to the end.
- assertVisible: Tone 2, High rising, heard
# Check in the picture that the contour rises and is orange.
- takeScreenshot: artifacts/maestro/tone-2
