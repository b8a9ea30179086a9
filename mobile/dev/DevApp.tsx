import { App } from "@/components/App";

import { devServices } from "./services";
import { TestLoginPicker } from "./TestLoginPicker";

export function DevApp() {
  return (
    <App services={devServices}>
      <TestLoginPicker />
    </App>
  );
}
