import { defineConfig } from "orval";

export default defineConfig({
  api: {
    input: "../server/openapi.json",
    output: {
      target: "lib/api/generated/index.ts",
      client: "axios-functions",
      urlEncodeParameters: true,
      override: { mutator: { path: "lib/api/httpClient.ts", name: "sendRequest" } },
    },
  },
});
