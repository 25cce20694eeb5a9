appId: app.hoihau.cantonese
---
- launchApp:
    clearState: true
    permissions:
      all: deny
# The first launch copies the content database.
- extendedWaitUntil:
    visible: "Welcome: Start with the Jyutping Guide.*"
    timeout: 30000
