import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createDevicePlatform } from "@/src/platform/createDevicePlatform";

const platform = createDevicePlatform();

registerRootComponent(() => createElement(App, { platform }));
