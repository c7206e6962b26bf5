module.exports = {
  projects: [
    {
      displayName: "core",
      testMatch: ["<rootDir>/{packages,dev}/**/*.test.ts"],
      transform: { "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
    },
  ],
};
