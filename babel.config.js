module.exports = {
    // React Native's own preset cannot compile zod's namespace re-exports.
    presets: ['babel-preset-expo'],
};
