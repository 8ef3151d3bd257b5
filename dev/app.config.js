module.exports = {
  name: 'Perennial',
  slug: 'perennial',
  scheme: 'perennial',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
