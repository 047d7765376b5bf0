const { trimValibot } = require('./scripts/trimValibot.cjs');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('production') ? [trimValibot] : [],
});
