const expoPreset = require("jest-expo/jest-preset");

/** Every `*.test.tsx` runs twice: as an iPhone and as an Android phone. */
module.exports = {
  // On a cold cache, the first test to start the app waits for all of it to be compiled.
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setUpPhone.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
      "\\.[jt]sx?$": ["<rootDir>/jest.transform.js", { platform }],
      // Lucide gives React Native its icons as .mjs files.
      "\\.mjs$": ["<rootDir>/jest.transform.js", { platform }],
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("|expo|", "|expo|lucide-react-native|"),
    ),
  })),
};
