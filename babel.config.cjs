module.exports = {
  // The preset is a dependency of expo, and npm may install it inside that package.
  presets: [
    require.resolve("babel-preset-expo", { paths: [require.resolve("expo")] }),
  ],
};
