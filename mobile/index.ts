import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/components/App";
import { nativeServices } from "@/lib/services/native";

registerRootComponent(() => createElement(App, { services: nativeServices }));
