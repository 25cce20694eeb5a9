appId: app.hoihau.cantonese
name: 10. A corrupted download keeps the old version and offers Retry
---
# The build's manifest URL must be http://127.0.0.1:8790/corrupted/manifest.json.
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn: Menu
- tapOn: Settings
- scrollUntilVisible:
    element: Check for updates
    centerElement: true
- copyTextFrom: 'Content version \d+.*'
- tapOn: Check for updates
- extendedWaitUntil:
    visible: Update failed
    timeout: 30000
- assertVisible: The download was damaged.*
- assertVisible: Retry
- assertVisible: ${maestro.copiedText}
