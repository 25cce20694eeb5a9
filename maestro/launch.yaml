appId: app.hoihau.cantonese
name: A fresh install opens Home, and so does a second launch
---
- runFlow: subflows/launch-fresh-install.yaml
- assertVisible: "Step 1, Jyutping, 0%"
- launchApp
- assertVisible: "Welcome: Start with the Jyutping Guide.*"
