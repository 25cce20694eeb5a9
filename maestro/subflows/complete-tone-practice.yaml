appId: app.hoihau.cantonese
---
# Starts and ends on Home. Stores the summary's title in output.toneSummary.
- tapOn: "Step 2, Tones, .*"
- repeat:
    times: 10
    commands:
      - assertVisible: 'Which tone did you hear\?'
      - tapOn:
          id: choice-1
      - tapOn:
          text: Next|See results
          enabled: true
- copyTextFrom: '\d+ of 10 correct'
- evalScript: ${output.toneSummary = maestro.copiedText}
# The summary ignores presses for its first 400 ms.
- retry:
    maxRetries: 1
    commands:
      - tapOn: Done
      - assertVisible: "Step 2, Tones, .*"
