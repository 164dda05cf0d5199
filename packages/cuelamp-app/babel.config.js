module.exports = {
    presets: ['babel-preset-expo'],
    plugins: [['react-native-unistyles/plugin', { root: 'sources' }]],
    // Jest runs CommonJS, which has no import().
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
