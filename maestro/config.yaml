flows:
  - launch.yaml
  - acceptance/*
