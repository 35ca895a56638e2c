module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Jest's CommonJS runtime has no import().
    test: {
      plugins: [
        "@babel/plugin-transform-dynamic-import",
        "@babel/plugin-transform-modules-commonjs",
      ],
    },
  },
};
