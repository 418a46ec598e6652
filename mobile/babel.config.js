module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro turns the React Compiler on from app.json. Jest doesn't, and must run the code that ships.
  overrides: api.caller((caller) => caller?.bundler === 'jest')
    ? [{ test: ['./ui', './state'], plugins: ['babel-plugin-react-compiler'] }]
    : [],
});
